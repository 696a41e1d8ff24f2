import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Settings} from 'luxon';
import {AccessibilityInfo, Image} from 'react-native';

import type {VoteResult} from '../../../src/entities/Matchup';
import {createTestToken, createTestUser} from '../../support/factories';
import {FakeApi} from '../../support/FakeApi';
import {
    createTestMatchup,
    createTestMedia,
    createTestNextMatchup,
    createTestVoteResult,
} from '../../support/matchupFactories';
import {getVisibleScreen, renderApp} from '../../support/renderApp';

const NEXT_MATCHUP_ROUTE = 'GET /matchups/next';
const VOTE_ROUTE = 'POST /votes';
const secondMatchup = createTestMatchup({
    id: 'matchup-2',
    leftTitle: 'Paella',
    media: createTestMedia({cardUrl: 'https://media.example.com/paella.jpg'}),
});

let api: FakeApi;

function renderVote() {
    return renderApp({token: createTestToken()});
}

async function pressButton(name: string) {
    // The mock also mounts the other tabs, which have buttons of the same names.
    fireEvent.press(await waitFor(() => getVisibleScreen().getByRole('button', {name})));
}

/** Accepts the vote, after which the server serves `secondMatchup`. */
function acceptVote(result: VoteResult | null) {
    api.setHandler(VOTE_ROUTE, () => {
        api.setResponse(NEXT_MATCHUP_ROUTE, createTestNextMatchup(secondMatchup, {answeredCount: 13}));
        return Response.json({result});
    });
}

async function renderReveal() {
    await renderVote();
    await pressButton('Vote for Shakshuka');
    await screen.findByText('Lids off!');
}

function advanceTime(durationMs: number) {
    return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
    jest.useFakeTimers();
    api = new FakeApi();
    api.setResponse('GET /me', createTestUser());
    api.setResponse(NEXT_MATCHUP_ROUTE, createTestNextMatchup(createTestMatchup()));
    acceptVote(createTestVoteResult());
});

afterEach(() => {
    jest.useRealTimers();
    focusManager.setFocused(undefined);
    Settings.defaultZone = 'system';
});

describe('answering', () => {
    test('sends the side of the pressed card', async () => {
        await renderVote();

        await pressButton('Vote for Ragù');
        await screen.findByText('Lids off!');

        expect(await api.getRequests(VOTE_ROUTE)[0].json()).toEqual({matchupId: 'matchup-1', choice: 'right'});
    });

    test('sends one vote when both cards are pressed', async () => {
        await renderVote();

        await pressButton('Vote for Shakshuka');
        fireEvent.press(screen.getByRole('button', {name: 'Vote for Ragù'}));
        await screen.findByText('Lids off!');

        expect(api.getRequests(VOTE_ROUTE)).toHaveLength(1);
    });

    test('shows the next pair after Skip', async () => {
        acceptVote(null);
        await renderVote();

        await pressButton('Skip');

        expect(await screen.findByText('Paella')).toBeOnTheScreen();
    });

    test('shows the next pair when the vote gets 409', async () => {
        api.setError(VOTE_ROUTE, 409, 'matchup_unavailable');
        await renderVote();
        await screen.findByText('Shakshuka');
        api.setResponse(NEXT_MATCHUP_ROUTE, createTestNextMatchup(secondMatchup));

        await pressButton('Vote for Shakshuka');

        expect(await screen.findByText('Paella')).toBeOnTheScreen();
    });

    test('repeats a failed vote on Retry', async () => {
        api.setError(VOTE_ROUTE, 500, 'internal_error');
        await renderVote();
        await pressButton('Vote for Ragù');
        await getVisibleScreen().findByText('Retry');
        acceptVote(createTestVoteResult());

        await pressButton('Retry');
        await screen.findByText('Lids off!');

        expect(await api.getRequests(VOTE_ROUTE)[1].json()).toMatchObject({choice: 'right'});
    });

    test.each(['Vote for Shakshuka', 'Vote for Ragù', 'Skip'])('disables "%s" while offline', async name => {
        const platform = await renderVote();
        await screen.findByText('Shakshuka');

        act(() => platform.network.setOnline(false));

        expect(screen.getByRole('button', {name})).toBeDisabled();
    });
});

describe('reveal', () => {
    test('announces the result to screen readers', async () => {
        await renderReveal();

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
            'Winner: Shakshuka by saffron, 72% win rate, rating 1634. It beat Ragù by nonna, 58% win rate, rating 1571.',
        );
    });

    test('counts the vote in the daily total', async () => {
        await renderReveal();

        expect(screen.getByText('13 judged today')).toBeOnTheScreen();
    });

    test('lasts 2 seconds', async () => {
        await renderReveal();

        await advanceTime(1_800);
        expect(screen.getByText('Lids off!')).toBeOnTheScreen();

        await advanceTime(200);
        expect(screen.getByText('Paella')).toBeOnTheScreen();
    });

    test('prefetches the images of the next pair', async () => {
        const prefetch = jest.spyOn(Image, 'prefetch').mockClear();

        await renderReveal();

        await waitFor(() => expect(prefetch).toHaveBeenCalledWith(secondMatchup.left.media.cardUrl));
        expect(screen.getByText('Lids off!')).toBeOnTheScreen();
    });

    test('pauses while a card is held, then runs for the remaining time', async () => {
        await renderReveal();
        const card = screen.getByRole('button', {name: /^Ragù by nonna/});
        await advanceTime(1_500);

        fireEvent(card, 'pressIn');
        await advanceTime(10_000);
        expect(screen.getByText('Lids off!')).toBeOnTheScreen();

        fireEvent(card, 'pressOut');
        await advanceTime(500);
        expect(screen.getByText('Paella')).toBeOnTheScreen();
    });

    test('pauses while the app is in the background', async () => {
        await renderReveal();

        act(() => focusManager.setFocused(false));
        await advanceTime(10_000);

        expect(screen.getByText('Lids off!')).toBeOnTheScreen();
    });

    test('is followed by Retry, not by the answered pair, when the next request fails', async () => {
        api.setHandler(VOTE_ROUTE, () => {
            api.setError(NEXT_MATCHUP_ROUTE, 500, 'internal_error');
            return Response.json({result: createTestVoteResult()});
        });
        await renderReveal();

        await advanceTime(2_000);

        expect(getVisibleScreen().getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
        expect(screen.queryByText('Shakshuka')).toBeNull();
    });
});

describe('without a matchup', () => {
    test('shows the reset time of the daily limit in the local time zone', async () => {
        Settings.defaultZone = 'America/Los_Angeles';
        api.setResponse(NEXT_MATCHUP_ROUTE, createTestNextMatchup(null, {isReached: true}));

        await renderVote();

        expect(await screen.findByText(/You can vote again at 4:00 PM/)).toBeOnTheScreen();
    });

    test('shows the reason of a suspension', async () => {
        api.setError(NEXT_MATCHUP_ROUTE, 403, 'account_suspended', {reason: 'Restaurant photos'});

        await renderVote();

        expect(await screen.findByText(/Reason: Restaurant photos/)).toBeOnTheScreen();
    });
});

describe('regional pool', () => {
    test('is requested for a user with a region', async () => {
        api.setResponse('GET /me', createTestUser({region: {id: 'US.OR', name: 'Oregon', country: 'United States'}}));
        await renderVote();

        fireEvent.press(await screen.findByRole('radio', {name: 'My region'}));

        await waitFor(() => expect(api.getRequests(NEXT_MATCHUP_ROUTE).at(-1)?.url).toContain('pool=regional'));
    });

    test('offers the city picker to a user without a region', async () => {
        await renderVote();

        fireEvent.press(await screen.findByRole('radio', {name: 'My region'}));
        await pressButton('Choose a city');

        expect(await screen.findByLabelText('Search for a city')).toBeOnTheScreen();
    });
});

describe('full-screen view', () => {
    test('opens from the corner button without voting', async () => {
        await renderVote();

        await pressButton('View Ragù in full screen');

        await waitFor(() => expect(getVisibleScreen().queryByText('Shakshuka')).toBeNull());
        expect(getVisibleScreen().getByText('Six hours on the stove.')).toBeOnTheScreen();
        expect(api.getRequests(VOTE_ROUTE)).toHaveLength(0);
    });

    test('pauses the video of the card beneath it', async () => {
        api.setResponse(
            NEXT_MATCHUP_ROUTE,
            createTestNextMatchup(createTestMatchup({media: createTestMedia({type: 'video'})})),
        );
        await renderVote();
        await waitFor(() => expect(screen.getByTestId('video')).toHaveProp('isPaused', false));

        await pressButton('View Ragù in full screen');

        await waitFor(() => expect(screen.getByTestId('video')).toHaveProp('isPaused', true));
    });
});
