import {FakePermissions} from '../../dev/fakes/FakePermissions';
import {MemoryStorage} from '../../dev/fakes/memory/MemoryStorage';
import type {PermissionStatus} from '../../src/platform/Permissions';
import {SocketPushGateway} from '../../src/platform/SocketPushGateway';
import {EventChannel} from '../../src/utils/EventChannel';

async function registerGateway({status = 'granted' as PermissionStatus, storage = new MemoryStorage()} = {}) {
    const source = new EventChannel<string>();
    const permissions = new FakePermissions();
    permissions.setStatus('notifications', status);
    const gateway = new SocketPushGateway(source, storage, permissions);
    const tokens: string[] = [];
    const messages: string[] = [];
    gateway.onToken(token => tokens.push(token));
    gateway.onMessage(message => messages.push(message));
    await gateway.register();
    return {source, tokens, messages};
}

describe('SocketPushGateway', () => {
    test('emits the same token after a restart', async () => {
        const storage = new MemoryStorage();
        const firstLaunch = await registerGateway({storage});

        const secondLaunch = await registerGateway({storage});

        expect(secondLaunch.tokens).toEqual([firstLaunch.tokens[0]]);
    });

    test('emits a different token for another installation', async () => {
        expect((await registerGateway()).tokens).not.toEqual((await registerGateway()).tokens);
    });

    test('delivers the alerts of its source', async () => {
        const {source, messages} = await registerGateway();

        source.emit('first vote');

        expect(messages).toEqual(['first vote']);
    });

    test('delivers no alert when notifications are denied', async () => {
        const {source, messages} = await registerGateway({status: 'denied'});

        source.emit('first vote');

        expect(messages).toEqual([]);
    });
});
