import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import getPort from 'get-port';
import {afterAll, beforeAll, beforeEach, inject} from 'vitest';
import {AdjustableClock} from '../../dev/adjustable-clock.js';
import {createTemporaryDatabase, deleteAllRows, dropDatabase} from '../../dev/database-admin.js';
import {createDevelopmentConfig} from '../../dev/development-config.js';
import {Factories, type UserOverrides} from '../../dev/factories.js';
import {MailCatcher} from '../../dev/mail-catcher.js';
import {runQueuedJobs} from '../../dev/run-queued-jobs.js';
import {createApp} from '../../src/create-app.js';
import {Database} from '../../src/database/database.js';
import {Jobs} from '../../src/jobs/jobs.js';
import {ApiClient} from './api-client.js';

/** A Wednesday in the middle of a quarter, so that no test crosses a day, week or season by accident. */
export const TEST_START_TIME = '2030-05-15T12:00:00.000Z';

type Variables = Record<string, string>;

/** The real application on a loopback port, with its own database, media directory and SMTP server. */
export class TestServer {
    readonly clock = new AdjustableClock();
    readonly mail = new MailCatcher();
    variables: Variables;
    app: NestFastifyApplication;
    url: string;
    database: Database;
    factories: Factories;
    private readonly apps = new Set<NestFastifyApplication>();

    async start(variables: Variables) {
        this.variables = {
            DATABASE_URL: await createTemporaryDatabase(inject('templateDatabaseUrl')),
            MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'cloche-media-')),
            SMTP_URL: await this.mail.start(),
            LOG_LEVEL: 'error',
            RUN_JOBS: 'false',
            ...variables,
        };
        ({app: this.app, url: this.url} = await this.startInstance());
        this.database = this.app.get(Database);
        this.factories = new Factories(this.app);
    }

    /** Starts an instance on the same database, media directory and clock. It runs until the test file ends. */
    async startInstance(variables: Variables = {}) {
        const port = await getPort({host: '127.0.0.1'});
        const url = `http://127.0.0.1:${port}`;
        const config = createDevelopmentConfig({PUBLIC_URL: url, ...this.variables, ...variables});
        const app = await createApp({config, clock: this.clock});
        await app.listen(port, '127.0.0.1');
        this.apps.add(app);
        app.getHttpServer().on('close', () => this.apps.delete(app));
        return {app, url};
    }

    async reset() {
        await deleteAllRows(this.database);
        this.clock.setTime(TEST_START_TIME);
        this.mail.reset();
    }

    async stop() {
        await Promise.all([...this.apps].map(app => app.close()));
        await this.mail.stop();
        await dropDatabase(this.variables.DATABASE_URL);
        await rm(this.variables.MEDIA_DIRECTORY, {recursive: true, force: true});
    }

    /** A client that is signed in as `user`, or anonymous without one. */
    getClient(user?: {token: string}) {
        return new ApiClient(this.url, user?.token);
    }

    /** A client of a new user. */
    async createClient(overrides?: UserOverrides) {
        return this.getClient(await this.factories.createUser(overrides));
    }

    /** A new user, with their client as `api`. */
    async createUserWithClient(overrides?: UserOverrides) {
        const user = await this.factories.createUser(overrides);
        return {...user, api: this.getClient(user)};
    }

    runJob(name: string, data?: unknown) {
        return this.app.get(Jobs).runJob(name, data);
    }

    runQueuedJobs() {
        return runQueuedJobs(this.app);
    }
}

/** Call once at the top of a test file. Each test starts with empty tables, at `TEST_START_TIME`. */
export function setUpTestServer(variables: Variables | (() => Promise<Variables>) = {}) {
    const server = new TestServer();
    beforeAll(async () => server.start(typeof variables === 'function' ? await variables() : variables));
    beforeEach(() => server.reset());
    afterAll(() => server.stop());
    return server;
}
