import type {PermissionName, Permissions, PermissionStatus} from '../../src/platform/Permissions';

/** Grants everything until `setStatus` says otherwise. A prompt leaves the status unchanged. */
export class FakePermissions implements Permissions {
    openSettingsCount = 0;
    private readonly statuses = new Map<PermissionName, PermissionStatus>();

    setStatus(name: PermissionName, status: PermissionStatus): void {
        this.statuses.set(name, status);
    }

    async checkPermission(name: PermissionName): Promise<PermissionStatus> {
        return this.statuses.get(name) ?? 'granted';
    }

    requestPermission(name: PermissionName): Promise<PermissionStatus> {
        return this.checkPermission(name);
    }

    async openSettings(): Promise<void> {
        this.openSettingsCount += 1;
    }
}
