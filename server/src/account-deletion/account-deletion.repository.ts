import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import type {UserStatus} from '../users/user.entity.js';

@Injectable()
export class AccountDeletionRepository {
    constructor(private readonly database: Database) {}

    async findUserId(email: string): Promise<string | undefined> {
        const user = await this.database.queryOptionalRow<{id: string}>(
            sql`SELECT id FROM users WHERE email = ${email}`,
        );
        return user?.id;
    }

    findAccount(userId: string): Promise<{email: string; status: UserStatus} | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT email, status FROM users WHERE id = ${userId} AND status <> 'deleted'`);
    }

    async deleteCredentials(userId: string, email: string): Promise<void> {
        await this.database.execute(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
        await this.database.execute(sql`DELETE FROM oidc_identities WHERE user_id = ${userId}`);
        await this.database.execute(sql`DELETE FROM oidc_grants WHERE user_id = ${userId}`);
        await this.database.execute(sql`DELETE FROM email_codes WHERE email = ${email}`);
    }

    async markUserDeleted(userId: string): Promise<void> {
        await this.database.execute(sql`
            UPDATE users SET status = 'deleted', email = NULL, display_name = NULL, normalized_display_name = NULL,
                bio = '', avatar_key = NULL, suspension_reason = NULL
            WHERE id = ${userId}`);
    }

    async insertSuspendedAddress(emailHash: string): Promise<void> {
        await this.database.execute(sql`
            INSERT INTO suspended_addresses (email_hash) VALUES (${emailHash}) ON CONFLICT DO NOTHING`);
    }

    /** Returns false when the address was not suspended. */
    async deleteSuspendedAddress(emailHash: string): Promise<boolean> {
        return (
            (await this.database.execute(sql`DELETE FROM suspended_addresses WHERE email_hash = ${emailHash}`)) === 1
        );
    }

    findDeletedUsers(): Promise<{id: string}[]> {
        return this.database.queryRows(sql`SELECT id FROM users WHERE status = 'deleted'`);
    }

    async deleteDishes(userId: string): Promise<void> {
        await this.database.execute(sql`DELETE FROM dishes WHERE owner_id = ${userId}`);
    }

    /** The entries keep their status. An admin's words can describe the user. */
    async clearDisqualificationReasons(userId: string): Promise<void> {
        await this.database.execute(sql`
            UPDATE entries SET disqualification_reason = NULL
            WHERE owner_id = ${userId} AND disqualification_reason IS NOT NULL`);
    }

    /** The reports stay in the queue, anonymous and without the reporter's words. */
    async clearReportNotes(userId: string): Promise<void> {
        await this.database.execute(sql`UPDATE reports SET note = '' WHERE reporter_id = ${userId}`);
    }

    /** Foreign keys delete the user's remaining rows, and anonymize votes, entries and reports. */
    async deleteUser(userId: string): Promise<void> {
        await this.database.execute(sql`DELETE FROM users WHERE id = ${userId}`);
    }
}
