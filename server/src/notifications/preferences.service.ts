import {Injectable, type OnModuleInit} from '@nestjs/common';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {DomainEvents} from '../common/domain-events.js';
import {Database} from '../database/database.js';
import type {PreferenceChanges, Preferences} from './notifications.schemas.js';
import {PreferencesRepository} from './preferences.repository.js';

@Injectable()
export class PreferencesService implements OnModuleInit {
    constructor(
        private readonly database: Database,
        private readonly events: DomainEvents,
        private readonly preferencesRepository: PreferencesRepository,
    ) {}

    onModuleInit(): void {
        this.events.addListener('sessionEnded', ({userId, sessionId}) =>
            this.preferencesRepository.clearPushToken(userId, sessionId),
        );
        this.events.addListener('userDeleted', ({userId}) => this.preferencesRepository.clearPushToken(userId));
    }

    getPreferences(userId: string): Promise<Preferences> {
        return this.preferencesRepository.findOrCreatePreferences(userId);
    }

    updatePreferences({id, sessionId}: AuthenticatedUser, changes: PreferenceChanges): Promise<Preferences> {
        return this.database.runInTransaction(async () => {
            await this.preferencesRepository.findOrCreatePreferences(id);
            if (changes.pushToken !== undefined) {
                await this.preferencesRepository.savePushToken(id, sessionId, changes.pushToken);
            }
            return this.preferencesRepository.updateToggles(id, changes);
        });
    }
}
