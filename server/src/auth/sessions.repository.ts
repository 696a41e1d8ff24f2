import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import type {AuthenticatedUser} from './authenticated-user.js';

@Injectable()
export class SessionsRepository {
    constructor(private readonly database: Database) {}

    async insertSession(userId: string, expiresAt: Date): Promise<string> {
        const {id} = await this.database.queryRow<{id: string}>(sql`
            INSERT INTO sessions (user_id, expires_at) VALUES (${userId}, ${expiresAt}) RETURNING id`);
        return id;
    }

    findSessionUser(sessionId: string): Promise<AuthenticatedUser | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT users.id, sessions.id AS session_id, display_name, role, status, suspension_reason, city_id, region_id
            FROM sessions JOIN users ON users.id = sessions.user_id
            WHERE sessions.id = ${sessionId} AND status <> 'deleted'`);
    }

    async hasAccount(userId: string): Promise<boolean> {
        return (await this.database.execute(sql`SELECT FROM users WHERE id = ${userId} AND status <> 'deleted'`)) === 1;
    }

    async extendSession(sessionId: string, expiresAt: Date): Promise<void> {
        await this.database.execute(sql`UPDATE sessions SET expires_at = ${expiresAt} WHERE id = ${sessionId}`);
    }

    async deleteSession(sessionId: string): Promise<void> {
        await this.database.execute(sql`DELETE FROM sessions WHERE id = ${sessionId}`);
    }

    async deleteExpiredSessions(now: Date): Promise<void> {
        await this.database.execute(sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
    }
}
