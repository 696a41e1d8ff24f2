import {createRandomId} from '../utils/createRandomId';
import {EventChannel} from '../utils/EventChannel';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Permissions} from './Permissions';
import type {AlertSource, PushGateway} from './PushGateway';
import type {Unsubscribe} from './Unsubscribe';

const INSTALLATION_ID_KEY = 'installationId';

/** Delivers alerts from the app's own socket, so only while the app runs. Its token is an installation id. */
export class SocketPushGateway<TMessage> implements PushGateway<TMessage> {
    private readonly tokens = new EventChannel<string>();
    private isPermitted = false;

    constructor(
        private readonly source: AlertSource<TMessage>,
        private readonly storage: KeyValueStorage,
        private readonly permissions: Permissions,
    ) {}

    async register(): Promise<void> {
        this.isPermitted = (await this.permissions.requestPermission('notifications')) === 'granted';
        if (this.isPermitted) {
            this.tokens.emit(await this.loadInstallationId());
        }
    }

    onToken(listener: (token: string) => void): Unsubscribe {
        return this.tokens.subscribe(listener);
    }

    onMessage(listener: (message: TMessage) => void): Unsubscribe {
        return this.source.subscribe(message => {
            if (this.isPermitted) {
                listener(message);
            }
        });
    }

    private async loadInstallationId(): Promise<string> {
        const storedId = await this.storage.getItem(INSTALLATION_ID_KEY);
        if (storedId !== null) {
            return storedId;
        }
        const installationId = createRandomId();
        await this.storage.setItem(INSTALLATION_ID_KEY, installationId);
        return installationId;
    }
}
