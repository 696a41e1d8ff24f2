// The development entry point: the real server, with an SMTP catcher, sample data and the control API around it.
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {z} from 'zod';
import {createApp} from '../src/create-app.js';
import {migrateDatabase} from '../src/database/migrate-database.js';
import {assertVideoToolsInstalled} from '../src/media/processing/run-media-tool.js';
import {AdjustableClock} from './adjustable-clock.js';
import {createControlServer} from './control-server.js';
import {createDatabaseIfMissing, createTemporaryDatabase, dropDatabase} from './database-admin.js';
import {createDevelopmentConfig} from './development-config.js';
import {LOCAL_CORS_OPTIONS} from './local-cors.js';
import {LocalOidcProvider} from './local-oidc-provider.js';
import {MailCatcher} from './mail-catcher.js';
import {seedDatabaseIfEmpty} from './seed/seed-database.js';

const options = z
    .object({
        CONTROL_PORT: z.coerce.number().int().default(3001),
        EPHEMERAL_DATABASE: z.stringbool().default(false),
        PREVIEW_PORT: z.coerce.number().int().default(5173),
        SEED: z.stringbool().default(true),
        SEED_PHOTO_DIRECTORY: z.string().optional(),
    })
    .parse(process.env);

async function createEphemeralStorage(): Promise<Record<string, string>> {
    return {
        DATABASE_URL: await createTemporaryDatabase(),
        MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'cloche-media-')),
    };
}

/** Both buttons lead to the local provider. */
function createOidcVariables(issuer: string): Record<string, string> {
    const client = {issuer, clientId: 'cloche-development', clientSecret: 'development-secret'};
    const previewRedirectUris = ['localhost', '127.0.0.1'].map(
        host => `http://${host}:${options.PREVIEW_PORT}/oauth.html`,
    );
    return {
        OIDC_PROVIDERS: JSON.stringify([
            {id: 'apple', name: 'Apple', ...client},
            {id: 'google', name: 'Google', ...client},
        ]),
        APP_REDIRECT_URIS: ['app.cloche://oauth', ...previewRedirectUris].join(),
    };
}

function waitForTerminationSignal(): Promise<unknown> {
    // The listeners stay, because Ctrl-C arrives twice: from the terminal and from the parent process.
    return new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

await assertVideoToolsInstalled().catch((error: Error) => {
    console.warn(`${error.message}. Photos work, but posting a video will fail.`);
});

const clock = new AdjustableClock();
const mailCatcher = new MailCatcher();
const oidcProvider = new LocalOidcProvider();
const variables = {
    ...createOidcVariables(await oidcProvider.start()),
    ...process.env,
    ...(options.EPHEMERAL_DATABASE && (await createEphemeralStorage())),
    SMTP_URL: await mailCatcher.start(),
};
const config = createDevelopmentConfig(variables);
const {DATABASE_URL, HOST, MEDIA_DIRECTORY, PORT, PUBLIC_URL} = config.env;

try {
    await createDatabaseIfMissing(DATABASE_URL);
    await migrateDatabase(DATABASE_URL);
    if (options.SEED) {
        await seedDatabaseIfEmpty(variables, options.SEED_PHOTO_DIRECTORY);
    }

    const app = await createApp({config, clock});
    app.enableCors(LOCAL_CORS_OPTIONS);
    await app.listen(PORT, HOST);
    const controlServer = createControlServer({app, clock, mailCatcher});
    const controlUrl = await controlServer.listen({host: '127.0.0.1', port: options.CONTROL_PORT});
    console.log(`Server ready at ${PUBLIC_URL}, control API at ${controlUrl}`);

    await waitForTerminationSignal();
    await controlServer.close();
    await app.close();
} finally {
    await mailCatcher.stop();
    await oidcProvider.stop();
    if (options.EPHEMERAL_DATABASE) {
        await dropDatabase(DATABASE_URL);
        await rm(MEDIA_DIRECTORY, {recursive: true, force: true});
    }
}
