import type {ServerFrame} from '../../src/services/socket/SocketClient';

/** Replaces `WebSocket`. A socket stays connecting until a test calls `accept`. */
export class FakeWebSocket {
    static readonly OPEN = 1;
    static instances: FakeWebSocket[] = [];

    readyState = 0;
    readonly sentFrames: {clientId: string; body: string}[] = [];
    onmessage: ((event: {data: string}) => void) | null = null;
    onclose: ((event: {code: number}) => void) | null = null;

    constructor(readonly url: string) {
        FakeWebSocket.instances.push(this);
    }

    static getLatest() {
        return FakeWebSocket.instances.at(-1)!;
    }

    send(text: string) {
        this.sentFrames.push(JSON.parse(text));
    }

    close(code = 1006) {
        this.readyState = 3;
        this.onclose?.({code});
    }

    accept() {
        this.readyState = FakeWebSocket.OPEN;
        this.receiveFrame({type: 'sync'});
        return this;
    }

    receiveFrame(frame: ServerFrame) {
        this.onmessage?.({data: JSON.stringify(frame)});
    }
}
