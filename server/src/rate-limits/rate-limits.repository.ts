import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import type {RateLimitWindow} from './rate-limit-window.entity.js';

@Injectable()
export class RateLimitsRepository {
    constructor(private readonly database: Database) {}

    /** Starts a window that ends at `expiresAt` when the key has none that is open at `now`. */
    incrementRequestCount(key: string, now: Date, expiresAt: Date): Promise<Omit<RateLimitWindow, 'key'>> {
        return this.database.queryRow(sql`
            INSERT INTO rate_limit_windows AS stored (key, request_count, expires_at)
            VALUES (${key}, 1, ${expiresAt})
            ON CONFLICT (key) DO UPDATE SET
                request_count = CASE WHEN stored.expires_at > ${now} THEN stored.request_count + 1 ELSE 1 END,
                expires_at = CASE WHEN stored.expires_at > ${now} THEN stored.expires_at ELSE excluded.expires_at END
            RETURNING request_count, expires_at`);
    }

    async decrementRequestCount(key: string): Promise<void> {
        await this.database.execute(sql`
            UPDATE rate_limit_windows SET request_count = request_count - 1 WHERE key = ${key} AND request_count > 0`);
    }

    async deleteExpiredWindows(now: Date): Promise<void> {
        await this.database.execute(sql`DELETE FROM rate_limit_windows WHERE expires_at <= ${now}`);
    }
}
