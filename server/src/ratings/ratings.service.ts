import {Injectable} from '@nestjs/common';
import {Database} from '../database/database.js';
import {RatingsRepository} from './ratings.repository.js';

@Injectable()
export class RatingsService {
    constructor(
        private readonly database: Database,
        private readonly ratingsRepository: RatingsRepository,
    ) {}

    /**
     * Wraps every change to which of a chef's dishes are listed, or where: posting, hiding, deleting, suspending,
     * moving. Runs `change` in a transaction under the chef's lock, then updates the dishes and the chef's ratings.
     */
    changeListing<Result>(ownerId: string, change: () => Promise<Result>): Promise<Result> {
        return this.database.runInTransaction(async () => {
            await this.ratingsRepository.lockChefs([ownerId]);
            await this.ratingsRepository.lockDishesOfOwner(ownerId);
            const result = await change();
            await this.ratingsRepository.copyOwnerStateToDishes(ownerId);
            await this.ratingsRepository.recalculateChefRatings([ownerId]);
            return result;
        });
    }
}
