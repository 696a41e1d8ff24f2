import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';

@Injectable()
export class EmailCodesRepository {
    constructor(private readonly database: Database) {}

    async replaceCode(email: string, codeHash: string, expiresAt: Date): Promise<void> {
        await this.database.execute(sql`
            INSERT INTO email_codes (email, code_hash, expires_at) VALUES (${email}, ${codeHash}, ${expiresAt})
            ON CONFLICT (email) DO UPDATE
            SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
    }

    /** Returns false when the address has no unexpired code with an attempt left. */
    async countAttempt(email: string, maxAttemptCount: number, now: Date): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            UPDATE email_codes SET attempt_count = attempt_count + 1
            WHERE email = ${email} AND attempt_count < ${maxAttemptCount} AND expires_at > ${now}`);
        return rowCount === 1;
    }

    async deleteMatchingCode(email: string, codeHash: string): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            DELETE FROM email_codes WHERE email = ${email} AND code_hash = ${codeHash}`);
        return rowCount === 1;
    }

    async deleteExpiredCodes(now: Date): Promise<void> {
        await this.database.execute(sql`DELETE FROM email_codes WHERE expires_at <= ${now}`);
    }
}
