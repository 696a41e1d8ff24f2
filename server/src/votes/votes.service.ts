import {Injectable} from '@nestjs/common';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {Database} from '../database/database.js';
import {calculateEloDelta, calculateRatingChange, calculateWinRate} from '../ratings/elo.js';
import {RatingsRepository} from '../ratings/ratings.repository.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {type LockedDish, type LockedMatchup, type VoteOutcome, VotesRepository} from './votes.repository.js';
import type {RevealedDish, Side, VoteRequest, VoteResponse, VoteResult} from './votes.schemas.js';

type DishesBySide = Record<Side, LockedDish>;

function createUnavailableException(matchupId: string): ApiException {
    return new ApiException('matchup_unavailable', `a dish of matchup ${matchupId} has left its pool`);
}

@Injectable()
export class VotesService {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly events: DomainEvents,
        private readonly presenter: SummaryPresenter,
        private readonly ratingsRepository: RatingsRepository,
        private readonly votesRepository: VotesRepository,
    ) {}

    /** Locks in the order matchup, chefs, dishes, competitions, entries. */
    castVote(voterId: string, {matchupId, choice}: VoteRequest): Promise<VoteResponse> {
        return this.database.runInTransaction(async () => {
            const matchup = await this.votesRepository.lockMatchup(matchupId, voterId);
            if (!matchup) {
                throw new ApiException('not_found', `matchup ${matchupId} was not served to voter ${voterId}`);
            }
            if (matchup.status === 'voided') {
                throw createUnavailableException(matchupId);
            }
            if (matchup.status === 'answered') {
                return {result: await this.findStoredResult(matchup, voterId)};
            }
            if (choice === 'skip') {
                await this.votesRepository.markMatchupAnswered(matchupId);
                return {result: null};
            }
            return {result: await this.decideMatchup(matchup, voterId, choice)};
        });
    }

    private async findStoredResult(matchup: LockedMatchup, voterId: string): Promise<VoteResult | null> {
        const vote = await this.votesRepository.findOutcome(matchup.id);
        return vote ? this.toVoteResult(vote, await this.lockDishes(matchup, voterId)) : null;
    }

    private async decideMatchup(matchup: LockedMatchup, voterId: string, winningSide: Side): Promise<VoteResult> {
        const dishes = await this.lockDishes(matchup, voterId);
        const winner = dishes[winningSide];
        const loser = dishes[winningSide === 'left' ? 'right' : 'left'];
        const now = this.clock.getNow();
        const isChosenByVoter = matchup.poolKey === null;
        if (!isChosenByVoter) {
            await this.rateEntries(matchup, winner, loser, now);
        }

        const [vote] = await Promise.all([
            this.votesRepository.insertVote({
                matchupId: matchup.id,
                voterId,
                winnerDishId: winner.id,
                loserDishId: loser.id,
                regionId: !isChosenByVoter && winner.regionId === loser.regionId ? winner.regionId : null,
                ratingDelta: calculateEloDelta(winner.rating, loser.rating),
                createdAt: now,
            }),
            this.ratingsRepository.recalculateChefRatings(matchup.ownerIds),
        ]);

        for (const dish of [winner, loser].filter(({firstVoteAt}) => firstVoteAt === null)) {
            await this.events.emit('dishFirstVoted', {dishId: dish.id, ownerId: dish.owner.id});
        }
        return this.toVoteResult(vote, dishes);
    }

    private async lockDishes(matchup: LockedMatchup, voterId: string): Promise<DishesBySide> {
        const [, dishes] = await Promise.all([
            this.ratingsRepository.lockChefs(matchup.ownerIds),
            this.votesRepository.lockVisibleDishes(matchup, voterId),
        ]);
        const left = dishes.find(dish => dish.id === matchup.leftDishId);
        const right = dishes.find(dish => dish.id === matchup.rightDishId);
        if (!left || !right) {
            throw createUnavailableException(matchup.id);
        }
        return {left, right};
    }

    /** Covers every running competition that both dishes are in, because this voter will not get the pair again. */
    private async rateEntries(matchup: LockedMatchup, winner: LockedDish, loser: LockedDish, now: Date): Promise<void> {
        const entryPairs =
            winner.hasEntry && loser.hasEntry
                ? await this.votesRepository.lockRunningEntries(winner.id, loser.id, now)
                : [];
        if (matchup.competitionId && !entryPairs.some(pair => pair.competitionId === matchup.competitionId)) {
            throw createUnavailableException(matchup.id);
        }
        for (const pair of entryPairs) {
            await this.votesRepository.updateEntries(pair, calculateEloDelta(pair.winnerRating, pair.loserRating));
        }
    }

    private toVoteResult(vote: VoteOutcome, {left, right}: DishesBySide): VoteResult {
        return {
            winner: vote.winnerDishId === left.id ? 'left' : 'right',
            left: this.toRevealedDish(vote, left),
            right: this.toRevealedDish(vote, right),
        };
    }

    private toRevealedDish(vote: VoteOutcome, dish: LockedDish): RevealedDish {
        const isWinner = vote.winnerDishId === dish.id;
        const record = isWinner ? vote.winnerRecord : vote.loserRecord;
        return {
            ...record,
            dishId: dish.id,
            owner: this.presenter.toUserSummary(dish.owner),
            ratingChange: calculateRatingChange(vote.ratingDelta, isWinner),
            winRate: calculateWinRate(record),
        };
    }
}
