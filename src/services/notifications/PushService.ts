import {focusManager} from '@tanstack/react-query';

import type {Notification} from '../../entities/Notification';
import type {PushGateway} from '../../platform/PushGateway';
import {EventChannel} from '../../utils/EventChannel';
import type {AccountContext, AccountService} from '../account/AccountContext';
import type {SocketClient} from '../socket/SocketClient';
import type {CurrentUserCache} from '../users/CurrentUserCache';

/** Registers the device with the `PushGateway`, saves its token, and passes its alerts to the banner. */
export class PushService implements AccountService {
    readonly alerts = new EventChannel<Notification>();
    /** The user whose thread is on screen. Their messages need no alert. */
    private visiblePeerId: string | null = null;
    private unsavedToken: string | null = null;
    private hasRegistered = false;
    private subscriptions: (() => void)[] = [];
    private readonly gateway: PushGateway<Notification>;

    constructor(
        private readonly context: AccountContext,
        private readonly socket: SocketClient,
        private readonly currentUser: CurrentUserCache,
    ) {
        this.gateway = context.platform.createPushGateway<Notification>({
            subscribe: listener =>
                socket.frames.subscribe(frame => frame.type === 'notification.new' && listener(frame.notification)),
        });
    }

    start(): void {
        this.subscriptions = [
            this.gateway.onToken(token => this.saveToken(token)),
            this.gateway.onMessage(notification => this.emitAlert(notification)),
            this.socket.frames.subscribe(({type}) => type === 'sync' && this.saveToken(this.unsavedToken)),
            focusManager.subscribe(isFocused => isFocused && this.registerIfPermitted()),
        ];
        // The permission prompt waits until the profile is set up.
        this.currentUser.subscribe(({displayName}) => displayName !== null && !this.hasRegistered && this.register());
    }

    stop(): void {
        this.subscriptions.forEach(unsubscribe => unsubscribe());
    }

    /** Returns a function that ends the suppression. */
    suppressMessageAlerts(peerId: string): () => void {
        this.visiblePeerId = peerId;
        return () => {
            if (this.visiblePeerId === peerId) {
                this.visiblePeerId = null;
            }
        };
    }

    private register(): void {
        this.hasRegistered = true;
        this.gateway.register().catch(error => this.context.platform.crashReporter.recordError(error));
    }

    /** The user may have granted the permission in the system settings. */
    private async registerIfPermitted(): Promise<void> {
        if ((await this.context.platform.permissions.checkPermission('notifications')) === 'granted') {
            this.register();
        }
    }

    private async saveToken(pushToken: string | null): Promise<void> {
        if (pushToken === null) {
            return;
        }
        this.unsavedToken = null;
        try {
            await this.context.api.PATCH('/me/notification-preferences', {body: {pushToken}});
        } catch {
            // The next connection tries again.
            this.unsavedToken ??= pushToken;
        }
    }

    private emitAlert(notification: Notification): void {
        if (notification.type !== 'new_message' || notification.actor.id !== this.visiblePeerId) {
            this.alerts.emit(notification);
        }
    }
}
