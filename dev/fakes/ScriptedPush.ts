import type {KeyValueStorage} from '../../src/platform/KeyValueStorage';
import type {Permissions} from '../../src/platform/Permissions';
import type {AlertSource, PushGateway} from '../../src/platform/PushGateway';
import {SocketPushGateway} from '../../src/platform/SocketPushGateway';
import {EventChannel} from '../../src/utils/EventChannel';

/** Creates gateways that deliver the messages passed to `emitMessage`, in addition to those of the socket. */
export class ScriptedPush {
    private readonly messages = new EventChannel<unknown>();

    constructor(
        private readonly storage: KeyValueStorage,
        private readonly permissions: Permissions,
    ) {}

    createGateway<TMessage>(source: AlertSource<TMessage>): PushGateway<TMessage> {
        source.subscribe(message => this.messages.emit(message));
        return new SocketPushGateway(this.messages as AlertSource<TMessage>, this.storage, this.permissions);
    }

    emitMessage(message: unknown): void {
        this.messages.emit(message);
    }
}
