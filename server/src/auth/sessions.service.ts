import {createSecretKey, type KeyObject} from 'node:crypto';
import {Injectable, type OnModuleInit} from '@nestjs/common';
import jwt from 'jsonwebtoken';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {addMilliseconds, DAY_MS} from '../common/time.js';
import {Config} from '../config/config.js';
import {Database} from '../database/database.js';
import {Jobs} from '../jobs/jobs.js';
import {UsersService} from '../users/users.service.js';
import type {EmailCredentials, SessionToken} from './auth.schemas.js';
import type {AuthenticatedUser} from './authenticated-user.js';
import {EmailCodesService} from './email-codes.service.js';
import {SessionsRepository} from './sessions.repository.js';

const TOKEN_LIFETIME_MS = 30 * DAY_MS;

/** The ids of the user and the session. */
interface TokenClaims {
    sub: string;
    sid: string;
}

function toSeconds(instant: Date): number {
    return Math.floor(instant.getTime() / 1000);
}

@Injectable()
export class SessionsService implements OnModuleInit {
    private signingKey: KeyObject;

    constructor(
        private readonly config: Config,
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly events: DomainEvents,
        private readonly jobs: Jobs,
        private readonly emailCodesService: EmailCodesService,
        private readonly usersService: UsersService,
        private readonly sessionsRepository: SessionsRepository,
    ) {}

    onModuleInit(): void {
        this.signingKey = createSecretKey(Buffer.from(this.config.env.JWT_SECRET));
        this.jobs.registerJob({
            name: 'delete-expired-sessions',
            cron: '23 3 * * *',
            handle: () => this.sessionsRepository.deleteExpiredSessions(this.clock.getNow()),
        });
    }

    async signInWithEmailCode(credentials: EmailCredentials): Promise<SessionToken> {
        await this.emailCodesService.consumeCode(credentials);
        return this.startSession(await this.usersService.findOrCreateUser(credentials.email));
    }

    async startSession(userId: string): Promise<SessionToken> {
        const expiresAt = this.calculateExpiry();
        const sessionId = await this.sessionsRepository.insertSession(userId, expiresAt);
        return this.signToken(userId, sessionId, expiresAt);
    }

    async renewSession({id, sessionId}: AuthenticatedUser): Promise<SessionToken> {
        const expiresAt = this.calculateExpiry();
        await this.sessionsRepository.extendSession(sessionId, expiresAt);
        return this.signToken(id, sessionId, expiresAt);
    }

    endSession({id, sessionId}: AuthenticatedUser): Promise<void> {
        return this.database.runInTransaction(async () => {
            await this.sessionsRepository.deleteSession(sessionId);
            await this.events.emit('sessionEnded', {userId: id, sessionId});
        });
    }

    async authenticateToken(token: string): Promise<AuthenticatedUser> {
        const claims = this.verifyToken(token);
        const user = claims && (await this.sessionsRepository.findSessionUser(claims.sid));
        if (user) {
            return user;
        }
        if (claims) {
            await this.assertAccountExists(claims.sub);
        }
        throw new ApiException('unauthenticated', 'the token is missing, invalid, expired or revoked');
    }

    async assertAccountExists(userId: string): Promise<void> {
        if (!(await this.sessionsRepository.hasAccount(userId))) {
            throw new ApiException('unauthenticated', `user ${userId} is deleted`, {isAccountDeleted: true});
        }
    }

    private calculateExpiry(): Date {
        return addMilliseconds(this.clock.getNow(), TOKEN_LIFETIME_MS);
    }

    private signToken(userId: string, sessionId: string, expiresAt: Date): SessionToken {
        const claims = {sub: userId, sid: sessionId, iat: toSeconds(this.clock.getNow()), exp: toSeconds(expiresAt)};
        return {token: jwt.sign(claims, this.signingKey, {algorithm: 'HS256'})};
    }

    /** Synchronous, because Web Crypto would queue in the thread pool behind image processing. */
    private verifyToken(token: string): TokenClaims | undefined {
        try {
            const clockTimestamp = toSeconds(this.clock.getNow());
            return jwt.verify(token, this.signingKey, {algorithms: ['HS256'], clockTimestamp}) as TokenClaims;
        } catch {
            return undefined;
        }
    }
}
