import type {ApiClient} from './api-client.js';

export async function getMatchup(api: ApiClient, pool = 'worldwide') {
    const {body} = await api.get(`/matchups/next?pool=${pool}`);
    return body.matchup;
}

export function getTitles(matchup) {
    return [matchup.left.title, matchup.right.title].sort((first, second) => first.localeCompare(second));
}

export function castVote(api: ApiClient, matchup, winnerTitle: string = matchup.left.title) {
    return api.post('/votes', {matchupId: matchup.id, choice: matchup.left.title === winnerTitle ? 'left' : 'right'});
}

export function skipMatchup(api: ApiClient, matchup) {
    return api.post('/votes', {matchupId: matchup.id, choice: 'skip'});
}

/** Requests the pool's next matchup and votes for the dish with this title, or for the left one. */
export async function voteOnNextMatchup(api: ApiClient, winnerTitle?: string, pool = 'worldwide') {
    return castVote(api, await getMatchup(api, pool), winnerTitle);
}
