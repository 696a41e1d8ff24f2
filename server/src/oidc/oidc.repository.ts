import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import type {OidcFlow} from './oidc-flow.entity.js';
import type {OidcGrant} from './oidc-grant.entity.js';
import type {OidcIdentity} from './oidc-identity.entity.js';

@Injectable()
export class OidcRepository {
    constructor(private readonly database: Database) {}

    async insertFlow(flow: OidcFlow): Promise<void> {
        await this.database.execute(sql`
            INSERT INTO oidc_flows (
                state, provider_id, nonce, code_verifier, app_redirect_uri, app_state, app_code_challenge, expires_at
            ) VALUES (
                ${flow.state}, ${flow.providerId}, ${flow.nonce}, ${flow.codeVerifier},
                ${flow.appRedirectUri}, ${flow.appState}, ${flow.appCodeChallenge}, ${flow.expiresAt}
            )`);
    }

    consumeFlow(providerId: string, state: string, now: Date): Promise<OidcFlow | undefined> {
        return this.database.queryOptionalRow(sql`
            DELETE FROM oidc_flows WHERE state = ${state} AND provider_id = ${providerId} AND expires_at > ${now}
            RETURNING state, provider_id, nonce, code_verifier, app_redirect_uri, app_state, app_code_challenge, expires_at`);
    }

    async findLinkedUserId(issuer: string, subject: string): Promise<string | undefined> {
        const identity = await this.database.queryOptionalRow<OidcIdentity>(sql`
            SELECT user_id FROM oidc_identities JOIN users ON users.id = user_id
            WHERE issuer = ${issuer} AND subject = ${subject} AND users.status <> 'deleted'`);
        return identity?.userId;
    }

    async linkIdentity({issuer, subject, userId}: OidcIdentity): Promise<void> {
        await this.database.execute(sql`
            INSERT INTO oidc_identities (issuer, subject, user_id) VALUES (${issuer}, ${subject}, ${userId})
            ON CONFLICT (issuer, subject) DO UPDATE SET user_id = excluded.user_id`);
    }

    async insertGrant({codeHash, userId, appCodeChallenge, expiresAt}: OidcGrant): Promise<void> {
        await this.database.execute(sql`
            INSERT INTO oidc_grants (code_hash, user_id, app_code_challenge, expires_at)
            VALUES (${codeHash}, ${userId}, ${appCodeChallenge}, ${expiresAt})`);
    }

    consumeGrant(codeHash: string, now: Date): Promise<OidcGrant | undefined> {
        return this.database.queryOptionalRow(sql`
            DELETE FROM oidc_grants WHERE code_hash = ${codeHash} AND expires_at > ${now}
            RETURNING code_hash, user_id, app_code_challenge, expires_at`);
    }

    async deleteExpiredRows(now: Date): Promise<void> {
        await this.database.execute(sql`DELETE FROM oidc_flows WHERE expires_at <= ${now}`);
        await this.database.execute(sql`DELETE FROM oidc_grants WHERE expires_at <= ${now}`);
    }
}
