import {randomInt} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {ApiException, createNotFoundException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {addMilliseconds, DAY_MS, getUtcDayStart} from '../common/time.js';
import {Database, isUniqueViolation} from '../database/database.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {MatchupsRepository, type StoredBlindMatchup, type VoterActivity} from './matchups.repository.js';
import {type DishPair, PairingRepository} from './pairing.repository.js';
import {createPool, type Pool} from './pool.js';
import type {BlindMatchup, NextMatchup} from './votes.schemas.js';

const MAX_DAILY_MATCHUP_COUNT = 200;
const PREFERRED_RATING_GAP = 300;

function shuffleSides([first, second]: DishPair): DishPair {
    return randomInt(2) === 0 ? [first, second] : [second, first];
}

function hasReachedLimit(activity: VoterActivity): boolean {
    return activity.servedCount >= MAX_DAILY_MATCHUP_COUNT;
}

@Injectable()
export class MatchupsService {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly presenter: SummaryPresenter,
        private readonly matchupsRepository: MatchupsRepository,
        private readonly pairingRepository: PairingRepository,
    ) {}

    async serveNextMatchup(voter: AuthenticatedUser, poolKey: string): Promise<NextMatchup> {
        const pool = createPool(poolKey, voter, this.clock.getNow());
        if (pool.competitionId && !(await this.matchupsRepository.hasCompetition(pool.competitionId))) {
            throw createNotFoundException('competition', pool.competitionId);
        }
        return this.serveMatchup(
            voter.id,
            async activity =>
                (await this.revalidatePendingMatchup(voter.id, pool, activity)) ??
                (await this.createMatchup(voter.id, pool, activity)) ??
                (await this.adoptPendingMatchup(voter.id, pool, activity)),
        );
    }

    /** Serves a pair from the voter's region that the voter picked. Its matchup belongs to no pool. */
    serveChosenMatchup(voter: AuthenticatedUser, dishIds: DishPair): Promise<NextMatchup> {
        const pool = createPool('regional', voter, this.clock.getNow());
        return this.serveMatchup(voter.id, async activity => {
            if (!(await this.pairingRepository.isPairInPool(voter.id, pool, dishIds))) {
                throw new ApiException('matchup_unavailable', 'a dish of the pair is not in the regional pool');
            }
            const pending = activity.pendingMatchups.find(matchup => matchup.dishIds.every(id => dishIds.includes(id)));
            if (pending) {
                await this.matchupsRepository.removeMatchupFromPool(pending.id);
                return this.matchupsRepository.getBlindMatchup(pending.id);
            }
            return hasReachedLimit(activity) ? undefined : this.insertChosenMatchup(voter.id, dishIds);
        });
    }

    private async serveMatchup(
        voterId: string,
        selectMatchup: (activity: VoterActivity) => Promise<StoredBlindMatchup | undefined>,
    ): Promise<NextMatchup> {
        const dayStart = getUtcDayStart(this.clock.getNow());
        const {activity, stored} = await this.database.runInTransaction(async () => {
            const [, voterActivity] = await Promise.all([
                this.matchupsRepository.lockVoter(voterId),
                this.matchupsRepository.getVoterActivity(voterId, dayStart),
            ]);
            return {activity: voterActivity, stored: await selectMatchup(voterActivity)};
        });
        const matchup = stored ? this.toBlindMatchup(stored) : null;
        if (stored && !matchup) {
            // A dish was deleted or hidden during the selection. The next one revalidates the matchup.
            return this.serveMatchup(voterId, selectMatchup);
        }
        return {
            matchup,
            dailyLimit: {
                answeredCount: activity.answeredCount,
                maxCount: MAX_DAILY_MATCHUP_COUNT,
                isReached: !matchup && hasReachedLimit(activity),
                resetsAt: addMilliseconds(dayStart, DAY_MS),
            },
        };
    }

    /** Returns the pool's pending matchup if it is still valid. Otherwise voids it, and updates `activity`. */
    private async revalidatePendingMatchup(
        voterId: string,
        pool: Pool,
        activity: VoterActivity,
    ): Promise<StoredBlindMatchup | undefined> {
        const pending = activity.pendingMatchups.find(matchup => matchup.poolKey === pool.key);
        if (!pending) {
            return undefined;
        }
        if (await this.pairingRepository.isPairInPool(voterId, pool, pending.dishIds)) {
            return this.matchupsRepository.getBlindMatchup(pending.id);
        }
        await this.matchupsRepository.voidMatchup(pending.id);
        if (pending.isServedToday) {
            activity.servedCount -= 1;
        }
        return undefined;
    }

    private async createMatchup(
        voterId: string,
        pool: Pool,
        activity: VoterActivity,
    ): Promise<StoredBlindMatchup | undefined> {
        const dishIds = hasReachedLimit(activity)
            ? undefined
            : await this.findPair(voterId, pool, activity.recentDishIds);
        if (!dishIds) {
            return undefined;
        }
        const matchup = await this.matchupsRepository.insertMatchup({
            voterId,
            poolKey: pool.key,
            competitionId: pool.competitionId,
            dishIds: shuffleSides(dishIds),
            createdAt: this.clock.getNow(),
        });
        if (pool.competitionId) {
            await this.matchupsRepository.countEntryExposure(pool.competitionId, dishIds);
        }
        return matchup;
    }

    /** A close rating matters most. After that, dishes whose chefs the voter has not just seen revealed. */
    private async findPair(voterId: string, pool: Pool, recentDishIds: string[]): Promise<DishPair | undefined> {
        for (const maxRatingGap of [PREFERRED_RATING_GAP, Infinity]) {
            for (const excludedDishIds of [recentDishIds, []]) {
                const pair = await this.pairingRepository.findPair(voterId, pool, {maxRatingGap, excludedDishIds});
                if (pair) {
                    return pair;
                }
            }
        }
        return undefined;
    }

    /** A pair is served once, so the last unjudged pair of this pool may be waiting in another pool. */
    private async adoptPendingMatchup(
        voterId: string,
        pool: Pool,
        activity: VoterActivity,
    ): Promise<StoredBlindMatchup | undefined> {
        for (const {id, poolKey, dishIds} of activity.pendingMatchups) {
            // A pair that the voter chose stays outside every pool, because it must never update entries.
            const isChosenByVoter = poolKey === null;
            const isAdoptable = isChosenByVoter ? pool.competitionId === null : poolKey !== pool.key;
            if (isAdoptable && (await this.pairingRepository.isPairInPool(voterId, pool, dishIds))) {
                if (!isChosenByVoter) {
                    await this.matchupsRepository.moveMatchupToPool(id, pool);
                }
                return this.matchupsRepository.getBlindMatchup(id);
            }
        }
        return undefined;
    }

    private async insertChosenMatchup(voterId: string, dishIds: DishPair): Promise<StoredBlindMatchup> {
        try {
            return await this.matchupsRepository.insertMatchup({
                voterId,
                poolKey: null,
                competitionId: null,
                dishIds: shuffleSides(dishIds),
                createdAt: this.clock.getNow(),
            });
        } catch (error) {
            if (isUniqueViolation(error, 'matchups_voter_pair_key')) {
                throw new ApiException('matchup_unavailable', `the pair was already served to voter ${voterId}`);
            }
            throw error;
        }
    }

    private toBlindMatchup({id, left, right}: StoredBlindMatchup): BlindMatchup | null {
        if (!left || !right) {
            return null;
        }
        return {
            id,
            left: {...left, media: this.presenter.toMedia(left.media)},
            right: {...right, media: this.presenter.toMedia(right.media)},
        };
    }
}
