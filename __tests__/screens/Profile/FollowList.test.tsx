import '@shopify/flash-list/jestSetup';

import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {FakeApi} from '../../support/FakeApi';
import {openScreen, pushScreen} from '../../support/openScreen';
import {getVisibleScreen} from '../../support/renderApp';
import {chef, SAMPLE_RESPONSES} from '../../support/sampleResponses';

const FOLLOWERS_ROUTE = `GET /users/${chef.id}/followers`;

test('lists a follow that is saved during its first request', async () => {
    const api = new FakeApi();
    api.setResponses(SAMPLE_RESPONSES);
    const sendFollowResponse = api.deferResponse(`PUT /users/${chef.id}/follow`);
    api.deferResponse(FOLLOWERS_ROUTE);
    await openScreen('Profile/PublicProfile', {userId: chef.id});
    fireEvent.press(await waitFor(() => getVisibleScreen().getByLabelText('Follow saffron')));
    await pushScreen('Profile/FollowList', {userId: chef.id, direction: 'followers'});
    await waitFor(() => expect(api.getRequests(FOLLOWERS_ROUTE)).toHaveLength(1));
    const user = {id: 'user-1', displayName: 'new_follower', avatarUrl: null};
    api.setResponse(FOLLOWERS_ROUTE, {items: [{user, isFollowing: false}], nextCursor: null});

    sendFollowResponse({});

    expect(await screen.findByText('new_follower')).toBeOnTheScreen();
});
