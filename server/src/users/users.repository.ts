import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {isAvatarPublic, isUserVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import type {StoredAvatar} from '../summaries/summaries.sql.js';
import {normalizeDisplayName} from './display-name.js';
import type {Me} from './users.schemas.js';

type StoredMe = Omit<Me, 'avatarUrl'> & StoredAvatar;

@Injectable()
export class UsersRepository {
    constructor(private readonly database: Database) {}

    /** Returns false when a user with this email exists. */
    async insertUser(email: string, now: Date): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            INSERT INTO users (email, rules_accepted_at, created_at) VALUES (${email}, ${now}, ${now})
            ON CONFLICT (email) DO NOTHING`);
        return rowCount === 1;
    }

    async getUserId(email: string): Promise<string> {
        const {id} = await this.database.queryRow<{id: string}>(sql`SELECT id FROM users WHERE email = ${email}`);
        return id;
    }

    getMe(userId: string): Promise<StoredMe> {
        return this.database.queryRow(sql`
            SELECT users.id, email, display_name, bio, avatar_key, city_id, cities.name AS city_name,
                to_json(regions) AS region, role, status, suspension_reason, is_profile_hidden, cache_version,
                ${isAvatarPublic('users')} AS is_avatar_public
            FROM users
            LEFT JOIN cities ON cities.id = users.city_id
            LEFT JOIN regions ON regions.id = users.region_id
            WHERE users.id = ${userId}`);
    }

    async isUserVisible(userId: string, viewerId: string): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            SELECT FROM users WHERE id = ${userId} AND ${isUserVisible('users', viewerId)}`);
        return rowCount === 1;
    }

    async updateDisplayName(userId: string, displayName: string): Promise<void> {
        await this.database.execute(sql`
            UPDATE users SET display_name = ${displayName}, normalized_display_name = ${normalizeDisplayName(displayName)}
            WHERE id = ${userId}`);
    }

    async updateBio(userId: string, bio: string): Promise<void> {
        await this.database.execute(sql`UPDATE users SET bio = ${bio} WHERE id = ${userId}`);
    }

    async updateAvatar(userId: string, avatarKey: string | null): Promise<void> {
        await this.database.execute(sql`UPDATE users SET avatar_key = ${avatarKey} WHERE id = ${userId}`);
    }

    async hasCity(cityId: number): Promise<boolean> {
        return (await this.database.execute(sql`SELECT FROM cities WHERE id = ${cityId}`)) === 1;
    }

    async updateCity(userId: string, cityId: number | null): Promise<void> {
        await this.database.execute(sql`
            UPDATE users SET city_id = ${cityId}, region_id = (SELECT region_id FROM cities WHERE id = ${cityId})
            WHERE id = ${userId}`);
    }

    async incrementCacheVersions(userIds: string[]): Promise<void> {
        await this.database.execute(sql`SELECT FROM users WHERE id = ANY (${userIds}) ORDER BY id FOR NO KEY UPDATE`);
        await this.database.execute(
            sql`UPDATE users SET cache_version = cache_version + 1 WHERE id = ANY (${userIds})`,
        );
    }

    /** Skips locked rows: the caller may hold the user's own row, so waiting for a peer's could deadlock. */
    async lockThreadPeers(userId: string): Promise<string[]> {
        const peers = await this.database.queryRows<{id: string}>(sql`
            SELECT id FROM users WHERE id = ANY (array(SELECT peer_id FROM thread_members WHERE user_id = ${userId}))
            FOR NO KEY UPDATE SKIP LOCKED`);
        return peers.map(({id}) => id);
    }
}
