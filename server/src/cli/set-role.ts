import {z} from 'zod';
import {emailSchema} from '../auth/auth.schemas.js';
import {createDataSource} from '../database/data-source.js';
import {User, USER_ROLES} from '../users/user.entity.js';

const databaseUrl = process.env.DATABASE_URL;
const parsedArguments = z.tuple([emailSchema, z.enum(USER_ROLES)]).safeParse(process.argv.slice(2));
if (!databaseUrl || !parsedArguments.success) {
    console.error(`Usage: DATABASE_URL=<url> npm run role:set <email> <${USER_ROLES.join('|')}>`);
    process.exit(1);
}
const [email, role] = parsedArguments.data;

const dataSource = await createDataSource(databaseUrl).initialize();
try {
    const {affected} = await dataSource.getRepository(User).update({email}, {role});
    if (affected === 1) {
        console.log(`${email} has the role ${role}`);
    } else {
        console.error(`No user has the email ${email}. The account is created at its first sign-in.`);
        process.exitCode = 1;
    }
} finally {
    await dataSource.destroy();
}
