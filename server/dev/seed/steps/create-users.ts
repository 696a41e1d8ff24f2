import {z} from 'zod';
import {SessionsService} from '../../../src/auth/sessions.service.js';
import {USER_ROLES} from '../../../src/users/user.entity.js';
import {Factories} from '../../factories.js';
import userData from '../data/users.json' with {type: 'json'};
import type {SeedContext} from '../seed-context.js';

const profileSchema = z.object({
    email: z.email(),
    displayName: z.string(),
    bio: z.string(),
    cityId: z.int(),
    role: z.enum(USER_ROLES).optional(),
});

/** Oregon has enough members for a regional league, and Vermont does not. */
export async function createUsers({app, users}: SeedContext): Promise<void> {
    const factories = new Factories(app);
    for (const profile of z.array(profileSchema).parse(userData)) {
        const {email, token} = await factories.createUser(profile);
        users.push({...(await app.get(SessionsService).authenticateToken(token)), email});
    }
    await factories.createUser({email: 'new@cloche.test', displayName: null});
}
