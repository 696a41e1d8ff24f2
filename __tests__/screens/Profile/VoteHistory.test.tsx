import '@shopify/flash-list/jestSetup';

import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {FakeApi} from '../../support/FakeApi';
import {openScreen, pushScreen} from '../../support/openScreen';
import {dish, SAMPLE_RESPONSES} from '../../support/sampleResponses';

const HISTORY_ROUTE = 'GET /me/votes';

test('loads when a reaction is saved during its first request', async () => {
    const api = new FakeApi();
    api.setResponses(SAMPLE_RESPONSES);
    const sendReactionResponse = api.deferResponse('PUT /dishes/dish-1/reaction');
    api.deferResponse(HISTORY_ROUTE);
    await openScreen('Dishes/DishDetail', {dishId: dish.id});
    fireEvent.press(await screen.findByRole('checkbox', {name: 'Bold idea: 4'}));
    await pushScreen('Profile/VoteHistory');
    await waitFor(() => expect(api.getRequests(HISTORY_ROUTE)).toHaveLength(1));
    api.setResponses(SAMPLE_RESPONSES);

    sendReactionResponse({totals: [{type: 'bold_idea', count: 5}], ownReaction: 'bold_idea', isPickedByViewer: true});

    expect(await screen.findByLabelText('Your compliment for Tahdig: Bold idea')).toBeOnTheScreen();
});
