import {Injectable, type OnModuleInit} from '@nestjs/common';
import {ApiException, createNotFoundException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {Database} from '../database/database.js';
import {RatingsRepository} from '../ratings/ratings.repository.js';
import {EntriesRepository, type LockedEntry} from './entries.repository.js';
import {EntryRanksRepository} from './entry-ranks.repository.js';
import {resolveEntryStatus} from './entry-status.js';
import type {EntryStatus} from './entry.entity.js';

/** Every change to the status of an existing entry. */
@Injectable()
export class EntryStatusService implements OnModuleInit {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly events: DomainEvents,
        private readonly entriesRepository: EntriesRepository,
        private readonly entryRanksRepository: EntryRanksRepository,
        private readonly ratingsRepository: RatingsRepository,
    ) {}

    onModuleInit(): void {
        for (const name of ['dishPublished', 'dishFailed', 'dishDeleted'] as const) {
            this.events.addListener(name, ({ownerId}) => this.syncEntriesOfOwner(ownerId));
        }
        this.events.addListener('userDeleted', ({userId}) => this.syncEntriesOfOwner(userId));
    }

    /**
     * Synchronizes the owner's entries with the status of their dishes and their account. Call it in the transaction
     * that hides, suspends or restores, after the change. A repeated call changes nothing.
     */
    syncEntriesOfOwner(ownerId: string): Promise<void> {
        return this.database.runInTransaction(async () => {
            for (const entry of await this.lockEntries(ownerId)) {
                await this.applyStatus(entry, resolveEntryStatus(entry));
            }
        });
    }

    withdrawEntry(ownerId: string, entryId: string): Promise<void> {
        return this.database.runInTransaction(async () => {
            const entry = await this.lockEntry(ownerId, entryId);
            if (entry.status === 'disqualified') {
                throw new ApiException('entry_disqualified', `entry ${entryId} is disqualified`);
            }
            if (!entry.isCompetitionRunning) {
                throw new ApiException('competition_closed', `competition ${entry.competitionId} is closed`);
            }
            await this.entriesRepository.updateStatus(entryId, 'withdrawn');
        });
    }

    /** An admin's disqualification. A null `reason` reverts it. */
    setDisqualificationReason(entryId: string, reason: string | null): Promise<void> {
        return this.database.runInTransaction(async () => {
            const ownerId = await this.entriesRepository.findOwnerId(entryId);
            const entry = ownerId === null ? undefined : await this.lockEntry(ownerId, entryId);
            if (!entry || entry.status === 'withdrawn') {
                throw createNotFoundException('entry', entryId);
            }
            await this.entriesRepository.updateDisqualificationReason(entryId, reason);
            // Resolved as if the admin had never disqualified it, because a deleted dish keeps its entry's status.
            const status = entry.disqualificationReason === null ? entry.status : 'active';
            await this.applyStatus(entry, resolveEntryStatus({...entry, status, disqualificationReason: reason}));
        });
    }

    private async lockEntries(ownerId: string): Promise<LockedEntry[]> {
        await this.ratingsRepository.lockChefs([ownerId]);
        return this.entriesRepository.lockEntriesOfOwner(ownerId, this.clock.getNow());
    }

    private async lockEntry(ownerId: string, entryId: string): Promise<LockedEntry> {
        const entry = (await this.lockEntries(ownerId)).find(({id}) => id === entryId);
        if (!entry) {
            throw createNotFoundException('entry', entryId);
        }
        return entry;
    }

    private async applyStatus(entry: LockedEntry, status: EntryStatus): Promise<void> {
        const {id, competitionId, dishId, ownerId} = entry;
        if (status === entry.status) {
            return;
        }
        await this.entriesRepository.updateStatus(id, status);
        if (status === 'active') {
            await this.entryRanksRepository.resetPreviousRank(id);
        }
        if (status === 'disqualified') {
            await this.events.emit('entryDisqualified', {competitionId, dishId, ownerId});
        }
    }
}
