import {Injectable, type OnModuleInit} from '@nestjs/common';
import {type DomainEvent, DomainEvents} from '../common/domain-events.js';
import {calculateKeyedHash} from '../common/keyed-hash.js';
import {Config} from '../config/config.js';
import {ActionsService} from '../moderation/actions.service.js';
import {RatingsService} from '../ratings/ratings.service.js';
import {AccountDeletionRepository} from './account-deletion.repository.js';
import {PurgeService} from './purge.service.js';

/** The moderator's own words are not kept, because they can describe the deleted user. */
const CARRIED_OVER_SUSPENSION_REASON = 'An earlier account with this email address was suspended.';

@Injectable()
export class AccountDeletionService implements OnModuleInit {
    constructor(
        private readonly config: Config,
        private readonly events: DomainEvents,
        private readonly actionsService: ActionsService,
        private readonly purgeService: PurgeService,
        private readonly ratingsService: RatingsService,
        private readonly accountDeletionRepository: AccountDeletionRepository,
    ) {}

    onModuleInit(): void {
        this.events.addListener('userCreated', event => this.carryOverSuspension(event));
    }

    /** Ends every session, hides everything, and frees the name and the address. A job removes the rest. */
    deleteAccount(userId: string): Promise<void> {
        return this.ratingsService.changeListing(userId, async () => {
            const account = await this.accountDeletionRepository.findAccount(userId);
            if (!account) {
                return;
            }
            if (account.status === 'suspended') {
                await this.accountDeletionRepository.insertSuspendedAddress(this.hashEmail(account.email));
            }
            await this.accountDeletionRepository.deleteCredentials(userId, account.email);
            await this.accountDeletionRepository.markUserDeleted(userId);
            await this.accountDeletionRepository.clearReportNotes(userId);
            await this.events.emit('userDeleted', {userId});
            await this.purgeService.schedulePurge(userId);
        });
    }

    /** `email` must be verified. An address without an account is ignored. */
    async deleteAccountByEmail(email: string): Promise<void> {
        const userId = await this.accountDeletionRepository.findUserId(email);
        if (userId) {
            await this.deleteAccount(userId);
        }
    }

    private async carryOverSuspension({userId, email}: DomainEvent<'userCreated'>): Promise<void> {
        if (await this.accountDeletionRepository.deleteSuspendedAddress(this.hashEmail(email))) {
            await this.actionsService.suspendUser(userId, CARRIED_OVER_SUSPENSION_REASON);
        }
    }

    private hashEmail(email: string): string {
        const {ADDRESS_HASH_SECRET, JWT_SECRET} = this.config.env;
        return calculateKeyedHash(ADDRESS_HASH_SECRET ?? JWT_SECRET, 'suspended-address', email);
    }
}
