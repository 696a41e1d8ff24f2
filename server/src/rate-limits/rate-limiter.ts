import {Injectable, type OnModuleInit} from '@nestjs/common';
import sql from 'sql-template-tag';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {calculateKeyedHash} from '../common/keyed-hash.js';
import {Config} from '../config/config.js';
import {Database} from '../database/database.js';
import {Jobs} from '../jobs/jobs.js';
import type {RateLimitWindow} from './rate-limit-window.entity.js';

export interface RateLimitRule {
    name: string;
    maxRequestCount: number;
    windowSeconds: number;
}

/** Fixed-window counters in PostgreSQL, shared by all instances. */
@Injectable()
export class RateLimiter implements OnModuleInit {
    constructor(
        private readonly config: Config,
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly jobs: Jobs,
    ) {}

    onModuleInit(): void {
        this.jobs.registerJob({
            name: 'delete-expired-rate-limits',
            cron: '7 * * * *',
            handle: () => this.deleteExpiredWindows(),
        });
    }

    /** Counts one request of `subject`, and throws `rate_limited` when it exceeds the rule. */
    async countRequest({name, maxRequestCount, windowSeconds}: RateLimitRule, subject: string): Promise<void> {
        const now = this.clock.getNow();
        const key = this.calculateKey(name, subject);
        const {requestCount, expiresAt} = await this.database.queryRow<RateLimitWindow>(sql`
            INSERT INTO rate_limit_windows AS stored (key, request_count, expires_at)
            VALUES (${key}, 1, ${new Date(now.getTime() + windowSeconds * 1000)})
            ON CONFLICT (key) DO UPDATE SET
                request_count = CASE WHEN stored.expires_at > ${now} THEN stored.request_count + 1 ELSE 1 END,
                expires_at = CASE WHEN stored.expires_at > ${now} THEN stored.expires_at ELSE excluded.expires_at END
            RETURNING request_count, expires_at`);
        if (requestCount > maxRequestCount) {
            const retryAfterSeconds = Math.ceil((expiresAt.getTime() - now.getTime()) / 1000);
            throw new ApiException(
                'rate_limited',
                `limit ${name} allows ${maxRequestCount} requests in ${windowSeconds} s`,
                {retryAfterSeconds},
                {'Retry-After': String(retryAfterSeconds)},
            );
        }
    }

    /** Reverses `countRequest`, for a request that failed through no fault of `subject`. */
    async refundRequest({name}: RateLimitRule, subject: string): Promise<void> {
        await this.database.execute(sql`
            UPDATE rate_limit_windows SET request_count = request_count - 1
            WHERE key = ${this.calculateKey(name, subject)} AND request_count > 0`);
    }

    private calculateKey(ruleName: string, subject: string): string {
        return calculateKeyedHash(this.config, `rate-limit:${ruleName}`, subject);
    }

    private async deleteExpiredWindows(): Promise<void> {
        await this.database.execute(sql`DELETE FROM rate_limit_windows WHERE expires_at <= ${this.clock.getNow()}`);
    }
}
