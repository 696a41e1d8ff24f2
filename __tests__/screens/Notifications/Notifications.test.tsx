import '@shopify/flash-list/jestSetup';

import {act, fireEvent, screen} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';

import {getTabStackId} from '../../../src/navigation/layouts';
import {FakeApi} from '../../support/FakeApi';
import {openScreen} from '../../support/openScreen';
import {chef, SAMPLE_RESPONSES} from '../../support/sampleResponses';

function createMessageNotificationPage(createdAt: string) {
    return {
        items: [{id: 'notification-1', type: 'new_message', actor: chef, isRead: false, createdAt}],
        nextCursor: null,
    };
}

test('marks an opened notification as new again when a later message renews it', async () => {
    const api = new FakeApi();
    api.setResponses(SAMPLE_RESPONSES);
    api.setResponse('GET /notifications', createMessageNotificationPage('2026-10-05T09:00:00.000Z'));
    await openScreen('Notifications/Notifications');
    fireEvent.press(await screen.findByLabelText(/^New\. saffron sent you a message/));
    await screen.findByTestId('message-body');
    api.setResponse('GET /notifications', createMessageNotificationPage('2026-10-05T09:05:00.000Z'));

    await act(() => Navigation.pop(getTabStackId('Vote')));

    expect(await screen.findByLabelText(/^New\. saffron sent you a message/)).toBeOnTheScreen();
});
