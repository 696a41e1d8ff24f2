import {randomInt} from 'node:crypto';
import {Injectable, type OnModuleInit} from '@nestjs/common';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {calculateKeyedHash} from '../common/keyed-hash.js';
import {addMilliseconds, MINUTE_MS} from '../common/time.js';
import {Config} from '../config/config.js';
import {Jobs} from '../jobs/jobs.js';
import {RateLimiter} from '../rate-limits/rate-limiter.js';
import type {EmailCredentials} from './auth.schemas.js';
import {EmailCodesRepository} from './email-codes.repository.js';
import {Mailer} from './mailer.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const EMAIL_CODES_PER_ADDRESS = {name: 'email-codes-per-address', maxRequestCount: 5, windowSeconds: 3600};
export const EMAIL_CODES_PER_IP_ADDRESS = {name: 'email-codes-per-ip', maxRequestCount: 100, windowSeconds: 3600};

@Injectable()
export class EmailCodesService implements OnModuleInit {
    constructor(
        private readonly config: Config,
        private readonly clock: Clock,
        private readonly jobs: Jobs,
        private readonly rateLimiter: RateLimiter,
        private readonly mailer: Mailer,
        private readonly emailCodesRepository: EmailCodesRepository,
    ) {}

    onModuleInit(): void {
        this.jobs.registerJob({
            name: 'delete-expired-email-codes',
            cron: '11 * * * *',
            handle: () => this.emailCodesRepository.deleteExpiredCodes(this.clock.getNow()),
        });
    }

    /** Never reads `users`, so known and unknown addresses get the same response in the same time. */
    async sendCode(email: string): Promise<void> {
        await this.rateLimiter.countRequest(EMAIL_CODES_PER_ADDRESS, email);
        const code = String(randomInt(1_000_000)).padStart(6, '0');
        try {
            await this.mailCode({email, code});
        } catch (error) {
            await this.rateLimiter.refundRequest(EMAIL_CODES_PER_ADDRESS, email);
            throw error;
        }
        // Stored last, so that a failed mail neither replaces the previous code nor grants new attempts.
        const expiresAt = addMilliseconds(this.clock.getNow(), CODE_LIFETIME_MINUTES * MINUTE_MS);
        await this.emailCodesRepository.replaceCode(email, this.hashCode({email, code}), expiresAt);
    }

    /** Call outside a transaction: a rollback would return the counted attempt. */
    async consumeCode(credentials: EmailCredentials): Promise<void> {
        const {email} = credentials;
        if (!(await this.emailCodesRepository.countAttempt(email, MAX_ATTEMPT_COUNT, this.clock.getNow()))) {
            throw new ApiException('email_code_expired', 'email has no unexpired code with attempts left');
        }
        if (!(await this.emailCodesRepository.deleteMatchingCode(email, this.hashCode(credentials)))) {
            throw new ApiException('email_code_incorrect', 'code does not match the latest code sent to email');
        }
    }

    private async mailCode({email, code}: EmailCredentials): Promise<void> {
        await this.mailer.sendMail({
            to: email,
            subject: `${code} is your Cloche code`,
            text:
                `Your Cloche code is ${code}.\n\n` +
                `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes. Never share it with anyone.\n` +
                "If you didn't ask for it, you can ignore this email.\n",
        });
    }

    private hashCode({email, code}: EmailCredentials): string {
        return calculateKeyedHash(this.config.env.JWT_SECRET, 'email-code', `${code}:${email}`);
    }
}
