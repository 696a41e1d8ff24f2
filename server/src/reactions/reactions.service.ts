import {Injectable} from '@nestjs/common';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {ApiException} from '../common/api-error.js';
import {Database} from '../database/database.js';
import {DishesService} from '../dishes/dishes.service.js';
import {REACTION_TYPES, type ReactionType} from './reaction.entity.js';
import {ReactionsRepository} from './reactions.repository.js';
import type {DishReactions} from './reactions.schemas.js';

@Injectable()
export class ReactionsService {
    constructor(
        private readonly database: Database,
        private readonly dishesService: DishesService,
        private readonly reactionsRepository: ReactionsRepository,
    ) {}

    /** Totals ignore blocks: a total that fell after a block would identify the voter. */
    async getReactions(viewer: AuthenticatedUser, dishId: string): Promise<DishReactions> {
        await this.dishesService.getVisibleDish(viewer, dishId);
        const {countsByType, ...viewerState} = await this.reactionsRepository.getReactions(dishId, viewer.id);
        return {...viewerState, totals: REACTION_TYPES.map(type => ({type, count: countsByType?.[type] ?? 0}))};
    }

    /** Replaces the voter's earlier reaction to the dish. */
    setReaction(voter: AuthenticatedUser, dishId: string, type: ReactionType): Promise<DishReactions> {
        return this.database.runInTransaction(async () => {
            const {isPickedByViewer} = await this.getReactions(voter, dishId);
            if (!isPickedByViewer) {
                throw new ApiException('forbidden', `user ${voter.id} has not voted for dish ${dishId}`);
            }
            await this.reactionsRepository.lockReactions(dishId);
            await this.reactionsRepository.upsertReaction({dishId, voterId: voter.id, type});
            return this.getReactions(voter, dishId);
        });
    }

    /** For a dish that the voter cannot see, the 404 rolls the removal back. */
    removeReaction(voter: AuthenticatedUser, dishId: string): Promise<DishReactions> {
        return this.database.runInTransaction(async () => {
            await this.reactionsRepository.deleteReaction(dishId, voter.id);
            return this.getReactions(voter, dishId);
        });
    }
}
