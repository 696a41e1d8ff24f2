import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createTestToken, createTestUser} from './support/factories';
import {FakeApi} from './support/FakeApi';
import {getVisibleScreen, renderApp} from './support/renderApp';

let api: FakeApi;

beforeEach(() => {
    api = new FakeApi();
});

test('shows Sign in without a stored session', async () => {
    await renderApp();

    expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});

test('shows profile setup to a user without a display name', async () => {
    api.setResponse('GET /me', createTestUser({displayName: null}));

    await renderApp({token: createTestToken()});

    expect(await screen.findByText('Start judging')).toBeOnTheScreen();
});

test('shows the tabs to a user with a profile', async () => {
    api.setResponse('GET /me', createTestUser());

    await renderApp({token: createTestToken()});

    await waitFor(() => expect(getVisibleScreen().getByTestId('tab.Profile')).toBeOnTheScreen());
});

test('continues after Retry when the first request for the user fails', async () => {
    await renderApp({token: createTestToken()});
    const retryButton = await screen.findByText('Retry');
    api.setResponse('GET /me', createTestUser({displayName: null}));

    fireEvent.press(retryButton);

    expect(await screen.findByText('Start judging')).toBeOnTheScreen();
});

test('returns to Sign in when a request is answered with 401', async () => {
    api.setResponse('GET /me', createTestUser({displayName: null}));
    api.setError('PATCH /me', 401, 'unauthenticated');
    await renderApp({token: createTestToken()});
    fireEvent.changeText(await screen.findByLabelText('Display name'), 'ada_cooks');

    fireEvent.press(screen.getByText('Start judging'));

    expect(await screen.findByText('Email me a code')).toBeOnTheScreen();
});
