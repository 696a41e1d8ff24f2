import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import type {PreferenceChanges, Preferences} from './notifications.schemas.js';

@Injectable()
export class PreferencesRepository {
    constructor(private readonly database: Database) {}

    async findOrCreatePreferences(userId: string): Promise<Preferences> {
        await this.database.execute(sql`
            INSERT INTO notification_preferences (user_id) VALUES (${userId}) ON CONFLICT DO NOTHING`);
        return this.database.queryRow(sql`SELECT * FROM notification_preferences WHERE user_id = ${userId}`);
    }

    updateToggles(userId: string, changes: PreferenceChanges): Promise<Preferences> {
        return this.database.queryRow(sql`
            UPDATE notification_preferences SET
                first_vote = coalesce(${changes.firstVote}, first_vote),
                rank_change = coalesce(${changes.rankChange}, rank_change),
                follower = coalesce(${changes.follower}, follower),
                message = coalesce(${changes.message}, message),
                competition = coalesce(${changes.competition}, competition),
                update_reminder = coalesce(${changes.updateReminder}, update_reminder)
            WHERE user_id = ${userId}
            RETURNING *`);
    }

    /** Takes the token from any account that used the same device before and signed out while offline. */
    async savePushToken(userId: string, sessionId: string, pushToken: string | null): Promise<void> {
        await this.database.execute(sql`
            UPDATE notification_preferences SET
                push_token = CASE WHEN user_id = ${userId} THEN ${pushToken} END,
                push_session_id = CASE WHEN user_id = ${userId} THEN ${sessionId}::uuid END
            WHERE user_id = ${userId} OR push_token = ${pushToken}`);
    }

    /** Without `sessionId`, clears the token whichever session saved it. */
    async clearPushToken(userId: string, sessionId?: string): Promise<void> {
        await this.database.execute(sql`
            UPDATE notification_preferences SET push_token = NULL, push_session_id = NULL
            WHERE user_id = ${userId} AND push_session_id = coalesce(${sessionId}, push_session_id)`);
    }
}
