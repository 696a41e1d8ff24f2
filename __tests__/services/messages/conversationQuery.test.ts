import {fetchConversation, getConversationQueryKey} from '../../../src/services/messages/conversationQuery';
import {FakeWebSocket} from '../../support/FakeWebSocket';
import {createTestMessage} from '../../support/messageFactories';
import {setUpAccount} from '../../support/setUpAccount';

const fixture = setUpAccount();
const MESSAGES_ROUTE = 'GET /threads/thread-1/messages';
const thread = {id: 'thread-1', peer: {id: 'user-2', displayName: 'Ben', avatarUrl: null}};

function createMessages(...sequences: number[]) {
    return sequences.map(sequence => createTestMessage(sequence));
}

async function cacheConversation(...sequences: number[]) {
    const account = await fixture.startAccount();
    account.queryClient.setQueryData(getConversationQueryKey('user-2'), {
        ...thread,
        messages: createMessages(...sequences),
    });
    fixture.api.setResponse('POST /threads', thread);
    return account;
}

describe('fetchConversation', () => {
    test('loads from before a gap that a live message has left', async () => {
        const account = await cacheConversation(90, 41, 40);
        fixture.api.setResponse(MESSAGES_ROUTE, {items: [], nextCursor: null});

        await fetchConversation(account, 'user-2');

        expect(fixture.api.getRequests(MESSAGES_ROUTE)[0].url).toContain('after=11');
    });

    test('keeps a message that the socket delivers during the request', async () => {
        const account = await cacheConversation(1);
        fixture.api.setHandler(MESSAGES_ROUTE, () => {
            FakeWebSocket.getLatest().receiveFrame({type: 'message.new', message: createTestMessage(3)});
            return Response.json({items: createMessages(1, 2), nextCursor: null});
        });

        const {messages} = await fetchConversation(account, 'user-2');

        expect(messages).toEqual(createMessages(3, 2, 1));
    });

    test('starts again from the newest page when too much was missed', async () => {
        const account = await cacheConversation(2, 1);
        fixture.api.setHandler(MESSAGES_ROUTE, ({url}) =>
            Response.json({
                items: url.includes('after=') ? createMessages(3) : createMessages(500, 499),
                nextCursor: '3',
            }),
        );

        const {messages} = await fetchConversation(account, 'user-2');

        expect(messages).toEqual(createMessages(500, 499));
    });
});
