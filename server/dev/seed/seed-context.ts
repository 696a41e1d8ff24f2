import type {INestApplicationContext} from '@nestjs/common';
import type {DateTime} from 'luxon';
import type {AuthenticatedUser} from '../../src/auth/authenticated-user.js';
import type {SeededRandom} from '../seeded-random.js';
import type {CatalogDish} from './dish-catalog.js';

export interface SeededUser extends AuthenticatedUser {
    email: string;
}

export interface SeededDish {
    id: string;
    owner: SeededUser;
    title: string;
    tags: string[];
    postedAt: Date;
    /** Hidden from the server, on the scale of a rating. Seeded voters usually prefer the higher one. */
    quality: number;
}

export interface SeedContext {
    /** The real application. Its clock shows the time of the running step. */
    app: INestApplicationContext;
    random: SeededRandom;
    /** The end of the timeline, which is the present. */
    endsAt: DateTime;
    catalog: CatalogDish[];
    /** Every user with a profile, in the order of data/users.json. */
    users: SeededUser[];
    /** The dishes posted so far, oldest first. */
    dishes: SeededDish[];
}

export const TEST_COOK_EMAIL = 'cook@cloche.test';

export function getSeededUser({users}: SeedContext, email: string): SeededUser {
    const user = users.find(candidate => candidate.email === email);
    if (!user) {
        throw new Error(`no seeded user has the email ${email}`);
    }
    return user;
}
