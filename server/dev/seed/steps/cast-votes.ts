import {range} from 'es-toolkit';
import {MatchupsService} from '../../../src/votes/matchups.service.js';
import {VotesService} from '../../../src/votes/votes.service.js';
import {SeededRandom} from '../../seeded-random.js';
import type {SeedContext, SeededUser} from '../seed-context.js';

const DAILY_VOTER_COUNT = 6;
const VOTES_PER_VOTER = 5;
/** How far one voter's taste can differ from a dish's quality. */
const MAX_TASTE_OFFSET = 300;
const REGIONAL_POOL_PROBABILITY = 0.25;

/** Lets `voter` judge up to `voteCount` matchups from `pool`: `worldwide`, `regional` or a competition id. */
export async function castVotes(
    context: SeedContext,
    voter: SeededUser,
    pool: string,
    voteCount: number,
): Promise<void> {
    const {app, dishes} = context;
    // A served matchup has no dish ids, and seeded titles are distinct.
    const scoreDish = ({title}: {title: string}): number =>
        dishes.find(dish => dish.title === title)!.quality +
        new SeededRandom(voter.email + title).nextNumber(-MAX_TASTE_OFFSET, MAX_TASTE_OFFSET);

    for (let index = 0; index < voteCount; index++) {
        const {matchup} = await app.get(MatchupsService).serveNextMatchup(voter, pool);
        if (!matchup) {
            return;
        }
        const choice = scoreDish(matchup.left) > scoreDish(matchup.right) ? 'left' : 'right';
        await app.get(VotesService).castVote(voter.id, {matchupId: matchup.id, choice});
    }
}

export async function castDailyVotes(context: SeedContext): Promise<void> {
    const {random, users} = context;
    const voters = new Set(range(DAILY_VOTER_COUNT).map(() => random.pickItem(users)));
    await Promise.all(
        [...voters].map(voter => {
            const pool = random.nextNumber() < REGIONAL_POOL_PROBABILITY ? 'regional' : 'worldwide';
            return castVotes(context, voter, pool, VOTES_PER_VOTER);
        }),
    );
}
