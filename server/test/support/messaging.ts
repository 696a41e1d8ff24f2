import {connectSocket} from './socket-client.js';
import type {TestServer} from './test-server.js';

/** Two members, with the sender's socket and an API client for each. */
export async function createMessagingPair(server: TestServer) {
    const sender = await server.factories.createUser({displayName: 'Ada'});
    const recipient = await server.factories.createUser({displayName: 'Ben'});
    return {
        sender,
        recipient,
        socket: await connectSocket(server, sender),
        senderApi: server.getClient(sender),
        recipientApi: server.getClient(recipient),
    };
}
