import type {KeyValueStorage} from '../../src/platform/KeyValueStorage';
import type {Platform} from '../../src/platform/Platform';
import {FakeClipboard} from './FakeClipboard';
import {FakeCrashReporter} from './FakeCrashReporter';
import {FakeLinks} from './FakeLinks';
import {FakeNetworkStatus} from './FakeNetworkStatus';
import {FakePermissions} from './FakePermissions';
import {FakeSharing} from './FakeSharing';
import {ScriptedPush} from './ScriptedPush';

export interface SharedFakes extends Pick<
    Platform,
    'device' | 'keyValueStorage' | 'secureStorage' | 'createPushGateway'
> {
    network: FakeNetworkStatus;
    permissions: FakePermissions;
    sharing: FakeSharing;
    clipboard: FakeClipboard;
    links: FakeLinks;
    crashReporter: FakeCrashReporter;
    push: ScriptedPush;
}

/** Creates the fakes that the preview and Jest have in common. */
export function createSharedFakes(keyValueStorage: KeyValueStorage, secretStorage: KeyValueStorage): SharedFakes {
    const permissions = new FakePermissions();
    const push = new ScriptedPush(keyValueStorage, permissions);
    return {
        device: {appVersion: '1.0.0', buildNumber: '1', model: 'Preview', systemName: 'Web', systemVersion: '1.0'},
        keyValueStorage,
        secureStorage: {
            getSecret: key => secretStorage.getItem(key),
            setSecret: (key, value) => secretStorage.setItem(key, value),
            removeSecret: key => secretStorage.removeItem(key),
        },
        network: new FakeNetworkStatus(),
        permissions,
        sharing: new FakeSharing(),
        clipboard: new FakeClipboard(),
        links: new FakeLinks(),
        crashReporter: new FakeCrashReporter(),
        push,
        createPushGateway: source => push.createGateway(source),
    };
}
