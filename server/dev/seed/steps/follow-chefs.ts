import {range} from 'es-toolkit';
import {FollowsService} from '../../../src/follows/follows.service.js';
import type {SeedContext} from '../seed-context.js';

const DAILY_FOLLOW_COUNT = 3;

/** Picks a dish and follows its owner, so that chefs who post more have more followers. */
export async function followChefs({app, dishes, random, users}: SeedContext): Promise<void> {
    const follows = range(DAILY_FOLLOW_COUNT).map(() => ({
        followerId: random.pickItem(users).id,
        followeeId: random.pickItem(dishes).owner.id,
    }));
    for (const {followerId, followeeId} of follows.filter(follow => follow.followerId !== follow.followeeId)) {
        await app.get(FollowsService).followUser(followerId, followeeId);
    }
}
