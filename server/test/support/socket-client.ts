import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {onTestFinished, vi} from 'vitest';
import {type ClientOptions, WebSocket} from 'ws';

const WAIT_OPTIONS = {timeout: 10_000, interval: 5};

/** Records the frames that one socket receives. */
class SocketClient {
    readonly frames: any[] = [];
    readonly closeCode: Promise<number>;

    constructor(readonly socket: WebSocket) {
        socket.on('message', (data: Buffer) => this.frames.push(JSON.parse(data.toString())));
        this.closeCode = new Promise(resolve => socket.on('close', resolve));
    }

    getFrames(type: string) {
        return this.frames.filter(frame => frame.type === type);
    }

    waitForFrames(type: string, count = 1) {
        return vi.waitUntil(() => this.getFrames(type).length >= count && this.getFrames(type), WAIT_OPTIONS);
    }

    /** Resolves with the `ack` or `error` frame that answers the message. */
    sendMessage(recipient: {id: string}, body: string, clientId: string = randomUUID()) {
        const startIndex = this.frames.length;
        this.socket.send(JSON.stringify({type: 'message.send', clientId, recipientId: recipient.id, body}));
        return vi.waitUntil(
            () => this.frames.slice(startIndex).find(frame => frame.clientId === clientId),
            WAIT_OPTIONS,
        );
    }
}

/** Resolves after the first `sync` frame. The socket closes when the test ends. */
export async function connectSocket({url}: {url: string}, {token}: {token: string}, options?: ClientOptions) {
    const client = new SocketClient(new WebSocket(`${url}/ws?token=${token}`, options));
    await once(client.socket, 'open');
    onTestFinished(() => client.socket.terminate());
    await client.waitForFrames('sync');
    return client;
}
