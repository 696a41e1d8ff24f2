import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, FlatList} from 'react-native';

import type {Message} from '../../../src/entities/Message';
import {createTestToken, createTestUser} from '../../support/factories';
import {FakeApi} from '../../support/FakeApi';
import {FakeWebSocket} from '../../support/FakeWebSocket';
import {createTestMessage} from '../../support/messageFactories';
import {getVisibleScreen, renderApp} from '../../support/renderApp';

const MESSAGES_ROUTE = 'GET /threads/thread-1/messages';
const peer = {id: 'user-2', displayName: 'Ben', avatarUrl: null};

async function renderThread(message: Message) {
    const api = new FakeApi();
    api.setResponse('GET /me', createTestUser());
    api.setResponse('GET /threads', {
        items: [{id: 'thread-1', peer, lastMessage: message, unreadCount: 0}],
        nextCursor: null,
    });
    api.setResponse('POST /threads', {id: 'thread-1', peer});
    api.setResponse(MESSAGES_ROUTE, {items: [message], nextCursor: null});
    const platform = await renderApp({token: createTestToken()});
    fireEvent.press((await screen.findAllByTestId('messages'))[0]);
    fireEvent.press(await screen.findByRole('button', {name: /^Ben,/}));
    return {api, platform, bubble: await screen.findByRole('button', {name: /^Ben: /})};
}

describe('Thread', () => {
    test('copies the text of a long-pressed message', async () => {
        const {platform, bubble} = await renderThread(createTestMessage(1, {body: '200 g flour'}));

        fireEvent(bubble, 'longPress');
        fireEvent.press(await screen.findByRole('button', {name: 'Copy text'}));

        expect(platform.clipboard.text).toBe('200 g flour');
    });

    test('offers the long-press actions to screen readers', async () => {
        const {bubble} = await renderThread(createTestMessage(1));

        fireEvent(bubble, 'accessibilityAction', {
            nativeEvent: {actionName: bubble.props.accessibilityActions[0].name},
        });

        expect(await screen.findByRole('button', {name: 'Report message'})).toBeOnTheScreen();
    });

    test('announces a received message', async () => {
        await renderThread(createTestMessage(1, {body: 'More salt'}));

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Ben: More salt');
    });

    test('replaces the text of a message that a moderator hides', async () => {
        const {api} = await renderThread(createTestMessage(1));
        api.setResponse(MESSAGES_ROUTE, {items: [createTestMessage(1, {body: null})], nextCursor: null});

        FakeWebSocket.getLatest().receiveFrame({type: 'sync'});

        expect(await screen.findByText('Removed by a moderator')).toBeOnTheScreen();
    });

    test('offers Retry when earlier messages fail to load', async () => {
        const {api} = await renderThread(createTestMessage(2));
        api.setError(MESSAGES_ROUTE, 500, 'internal_error');
        fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
        await screen.findByText(/went wrong on our side/);

        api.setResponse(MESSAGES_ROUTE, {items: [createTestMessage(1)], nextCursor: null});
        fireEvent.press(getVisibleScreen().getByRole('button', {name: 'Retry'}));

        expect(await screen.findByText('Message 1')).toBeOnTheScreen();
    });
});
