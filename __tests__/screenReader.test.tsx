import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {Navigation} from 'react-native-navigation';

import {createTestToken} from './support/factories';
import {FakeApi} from './support/FakeApi';
import {createTestMatchup, createTestNextMatchup} from './support/matchupFactories';
import {pushScreen} from './support/openScreen';
import {renderApp} from './support/renderApp';
import {SAMPLE_RESPONSES} from './support/sampleResponses';

let api: FakeApi;

async function pressButton(name: string) {
    fireEvent.press(await screen.findByRole('button', {name}));
}

async function castVote() {
    api.setResponse('GET /matchups/next', createTestNextMatchup(createTestMatchup({id: 'next', leftTitle: 'Paella'})));
    await pressButton('Vote for Shakshuka');
    await screen.findByText('Lids off!');
}

beforeEach(async () => {
    jest.useFakeTimers();
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
    api = new FakeApi();
    api.setResponses(SAMPLE_RESPONSES);
    await renderApp({token: createTestToken()});
    await screen.findByText('Tap your favorite');
});

afterEach(() => jest.useRealTimers());

test('keeps the reveal beyond its countdown', async () => {
    await castVote();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText('Lids off!')).toBeOnTheScreen();
});

test('focuses the prompt of the next pair after Continue', async () => {
    await castVote();
    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

    await pressButton('Continue');

    await screen.findByRole('button', {name: 'Vote for Paella'});
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
        expect.objectContaining({props: expect.objectContaining({children: 'Tap your favorite'})}),
        'focus',
    );
});

test('speaks a toast without showing an overlay', async () => {
    api.setError('POST /votes', 409, 'matchup_unavailable');

    await pressButton('Vote for Shakshuka');

    await waitFor(() => expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalled());
    const [message] = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.lastCall!;
    expect(screen.queryByText(message)).toBeNull();
});

test('shows a confirmation with the overlay option that hides the screen from TalkBack', async () => {
    await pushScreen('Settings/DeleteAccount');
    const showOverlay = jest.spyOn(Navigation, 'showOverlay');

    await pressButton('Delete my account');

    await screen.findByText('Delete your account?');
    expect(showOverlay.mock.lastCall?.[0].component?.options?.overlay).toEqual({interceptTouchOutside: true});
});
