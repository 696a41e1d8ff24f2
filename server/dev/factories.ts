import {randomBytes} from 'node:crypto';
import type {INestApplicationContext} from '@nestjs/common';
import sql from 'sql-template-tag';
import {SessionsService} from '../src/auth/sessions.service.js';
import {Clock} from '../src/common/clock.js';
import {Database} from '../src/database/database.js';
import type {Dish, DishStatus} from '../src/dishes/dish.entity.js';
import {INITIAL_RATING} from '../src/ratings/elo.js';
import {RatingsService} from '../src/ratings/ratings.service.js';
import {SeasonsRepository} from '../src/seasons/seasons.repository.js';
import type {UserRole, UserStatus} from '../src/users/user.entity.js';
import {UsersService} from '../src/users/users.service.js';

export interface UserOverrides {
    email?: string;
    /** Null for a user who has not set up a profile. */
    displayName?: string | null;
    bio?: string;
    cityId?: number | null;
    role?: UserRole;
    status?: UserStatus;
}

export interface TestUser {
    id: string;
    email: string;
    displayName: string | null;
    token: string;
}

type DishOverrides = Partial<
    Pick<Dish, 'ownerId' | 'title' | 'story' | 'status' | 'rating' | 'wins' | 'losses' | 'serveCount'>
>;
type TestDish = Pick<Dish, 'id' | 'ownerId' | 'title'> & {mediaKey: string};

function createSuffix(): string {
    return String(randomBytes(4).readUInt32BE());
}

/** Creates rows directly, for tests whose subject is not how those rows come to exist. */
export class Factories {
    private readonly database: Database;
    private readonly clock: Clock;
    private readonly ratingsService: RatingsService;

    constructor(private readonly app: INestApplicationContext) {
        this.database = app.get(Database);
        this.clock = app.get(Clock);
        this.ratingsService = app.get(RatingsService);
    }

    async createUser(overrides: UserOverrides = {}): Promise<TestUser> {
        const suffix = createSuffix();
        const {
            email = `user${suffix}@cloche.test`,
            displayName = `cook_${suffix}`,
            bio,
            cityId,
            role,
            status,
        } = overrides;
        const usersService = this.app.get(UsersService);
        const id = await usersService.findOrCreateUser(email);
        await usersService.updateProfile(id, {displayName: displayName ?? undefined, bio, cityId});
        if (role) {
            await this.database.execute(sql`UPDATE users SET role = ${role} WHERE id = ${id}`);
        }
        if (status) {
            await this.setUserStatus(id, status);
        }
        const {token} = await this.app.get(SessionsService).startSession(id);
        return {id, email, displayName, token};
    }

    /** The dish has a media row but no files. Without `ownerId` it gets a new owner. */
    async createDish(overrides: DishOverrides = {}): Promise<TestDish> {
        const {title = `Dish ${createSuffix()}`, story = 'Cooked on a Sunday.', status = 'live'} = overrides;
        const {rating = INITIAL_RATING, wins = 0, losses = 0, serveCount = 0} = overrides;
        const ownerId = overrides.ownerId ?? (await this.createUser()).id;
        const now = this.clock.getNow();
        const season = await this.app.get(SeasonsRepository).findOrCreateSeason(now);
        const mediaKey = randomBytes(16).toString('hex');
        await this.database.execute(sql`
            INSERT INTO media (key, owner_id, type, width, height, dominant_color, created_at)
            VALUES (${mediaKey}, ${ownerId}, 'photo', 1600, 1200, '#b5651d', ${now})`);
        return this.ratingsService.changeListing(ownerId, () =>
            this.database.queryRow(sql`
                INSERT INTO dishes (
                    owner_id, title, story, tags, media_key, status, season_id, rating, wins, losses, serve_count, created_at
                ) VALUES (
                    ${ownerId}, ${title}, ${story}, '{}', ${mediaKey}, ${status}, ${season.id},
                    ${rating}, ${wins}, ${losses}, ${serveCount}, ${now}
                )
                RETURNING id, owner_id, title, media_key`),
        );
    }

    async createBlock(blockerId: string, blockedId: string): Promise<void> {
        await this.database.execute(sql`
            INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (${blockerId}, ${blockedId}, ${this.clock.getNow()})`);
    }

    async setUserStatus(userId: string, status: UserStatus): Promise<void> {
        const suspensionReason = status === 'suspended' ? 'Posting restaurant photos' : null;
        await this.ratingsService.changeListing(userId, () =>
            this.database.execute(sql`
                UPDATE users SET status = ${status}, suspension_reason = ${suspensionReason} WHERE id = ${userId}`),
        );
    }

    async setDishStatus(dish: Pick<Dish, 'id' | 'ownerId'>, status: DishStatus): Promise<void> {
        await this.ratingsService.changeListing(dish.ownerId, () =>
            this.database.execute(sql`UPDATE dishes SET status = ${status} WHERE id = ${dish.id}`),
        );
    }
}
