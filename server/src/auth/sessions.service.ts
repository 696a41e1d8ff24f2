import {webcrypto} from 'node:crypto';
import {Injectable, type OnModuleInit} from '@nestjs/common';
import {jwtVerify, SignJWT} from 'jose';
import {ApiException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {DomainEvents} from '../common/domain-events.js';
import {Config} from '../config/config.js';
import {Database} from '../database/database.js';
import {Jobs} from '../jobs/jobs.js';
import {UsersService} from '../users/users.service.js';
import type {EmailCredentials, SessionToken} from './auth.schemas.js';
import type {AuthenticatedUser} from './authenticated-user.js';
import {EmailCodesService} from './email-codes.service.js';
import {SessionsRepository} from './sessions.repository.js';

const TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

@Injectable()
export class SessionsService implements OnModuleInit {
    private signingKey: webcrypto.CryptoKey;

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

    async onModuleInit(): Promise<void> {
        const secret = Buffer.from(this.config.env.JWT_SECRET);
        const algorithm = {name: 'HMAC', hash: 'SHA-256'};
        this.signingKey = await webcrypto.subtle.importKey('raw', secret, algorithm, false, ['sign', 'verify']);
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
        const options = {algorithms: ['HS256'], currentDate: this.clock.getNow()};
        const verified = await jwtVerify<{sid: string}>(token, this.signingKey, options).catch(() => undefined);
        const user = verified && (await this.sessionsRepository.findSessionUser(verified.payload.sid));
        if (!user) {
            throw new ApiException('unauthenticated', 'the token is missing, invalid, expired or revoked');
        }
        return user;
    }

    private calculateExpiry(): Date {
        return new Date(this.clock.getNow().getTime() + TOKEN_LIFETIME_MS);
    }

    private async signToken(userId: string, sessionId: string, expiresAt: Date): Promise<SessionToken> {
        const token = await new SignJWT({sid: sessionId})
            .setProtectedHeader({alg: 'HS256'})
            .setSubject(userId)
            .setIssuedAt(this.clock.getNow())
            .setExpirationTime(expiresAt)
            .sign(this.signingKey);
        return {token};
    }
}
