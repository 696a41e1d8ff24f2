import {Injectable, type OnModuleInit} from '@nestjs/common';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {calculateKeyedHash} from '../common/keyed-hash.js';
import {addMilliseconds} from '../common/time.js';
import {Config} from '../config/config.js';
import {Jobs} from '../jobs/jobs.js';
import {RateLimitsRepository} from './rate-limits.repository.js';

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
        private readonly jobs: Jobs,
        private readonly rateLimitsRepository: RateLimitsRepository,
    ) {}

    onModuleInit(): void {
        this.jobs.registerJob({
            name: 'delete-expired-rate-limits',
            cron: '7 * * * *',
            handle: () => this.rateLimitsRepository.deleteExpiredWindows(this.clock.getNow()),
        });
    }

    /** Counts one request of `subject`, and throws `rate_limited` when it exceeds the rule. */
    async countRequest({name, maxRequestCount, windowSeconds}: RateLimitRule, subject: string): Promise<void> {
        const now = this.clock.getNow();
        const key = this.calculateKey(name, subject);
        const {requestCount, expiresAt} = await this.rateLimitsRepository.incrementRequestCount(
            key,
            now,
            addMilliseconds(now, windowSeconds * 1000),
        );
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

    /** Reverses `countRequest`, for a request that failed because of a server error. */
    async refundRequest({name}: RateLimitRule, subject: string): Promise<void> {
        await this.rateLimitsRepository.decrementRequestCount(this.calculateKey(name, subject));
    }

    private calculateKey(ruleName: string, subject: string): string {
        return calculateKeyedHash(this.config.env.JWT_SECRET, `rate-limit:${ruleName}`, subject);
    }
}
