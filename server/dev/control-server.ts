import {randomUUID} from 'node:crypto';
import type {INestApplicationContext} from '@nestjs/common';
import {FastifyAdapter} from '@nestjs/platform-fastify';
import type {FastifyInstance} from 'fastify';
import sql from 'sql-template-tag';
import {z} from 'zod';
import {emailSchema} from '../src/auth/auth.schemas.js';
import {SessionsService} from '../src/auth/sessions.service.js';
import {Database} from '../src/database/database.js';
import {Jobs} from '../src/jobs/jobs.js';
import {MessagesService} from '../src/messages/messages.service.js';
import {USER_ROLES, USER_STATUSES} from '../src/users/user.entity.js';
import {UsersService} from '../src/users/users.service.js';
import type {AdjustableClock} from './adjustable-clock.js';
import {deleteAllRows} from './database-admin.js';
import {Factories} from './factories.js';
import {LOCAL_CORS_OPTIONS} from './local-cors.js';
import type {MailCatcher} from './mail-catcher.js';
import {postDish} from './post-dish.js';
import {runQueuedJobs} from './run-queued-jobs.js';
import {ILLUSTRATED_DISHES} from './seed/dish-catalog.js';

interface ControlTargets {
    app: INestApplicationContext;
    clock: AdjustableClock;
    mailCatcher: MailCatcher;
}

const clockSchema = z.object({now: z.iso.datetime({offset: true}).nullable()});
const jobSchema = z.object({name: z.string(), data: z.unknown().optional()});
const userSchema = z
    .object({
        email: emailSchema,
        displayName: z.string().nullable(),
        bio: z.string(),
        cityId: z.int().nullable(),
        role: z.enum(USER_ROLES),
        status: z.enum(USER_STATUSES),
    })
    .partial();
const dishSchema = z.object({
    ownerId: z.uuid(),
    title: z.string().optional(),
    story: z.string().optional(),
    tags: z.array(z.string()).optional(),
});
const messagesSchema = z.object({senderToken: z.string(), recipientId: z.uuid(), bodies: z.array(z.string())});

function registerStateRoutes(server: FastifyInstance, {app, clock, mailCatcher}: ControlTargets): void {
    server.get('/health', () => ({status: 'ok'}));

    server.get('/codes/latest', (request, reply) => {
        const {email} = z.object({email: emailSchema.optional()}).parse(request.query);
        return mailCatcher.findLatestCode(email) ?? reply.code(404).send({message: 'no code has been emailed'});
    });

    server.post('/clock', request => {
        clock.setTime(clockSchema.parse(request.body).now ?? new Date());
        return {now: clock.getNow()};
    });

    server.post('/jobs/run', async request => {
        const {name, data} = jobSchema.parse(request.body);
        await app.get(Jobs).runJob(name, data);
        await runQueuedJobs(app);
        return {};
    });

    server.post('/reset', async () => {
        // A job that started by the wall clock would change a running test's data. A restart restores the schedule.
        await app.get(Database).execute(sql`DELETE FROM pgboss.schedule`);
        await deleteAllRows(app.get(Database));
        clock.resetTime();
        mailCatcher.reset();
        return {};
    });
}

function registerFactoryRoutes(server: FastifyInstance, {app}: ControlTargets): void {
    const factories = new Factories(app);
    let dishCount = 0;

    server.post('/sessions', async request => {
        const {email} = z.object({email: emailSchema}).parse(request.body);
        return app.get(SessionsService).startSession(await app.get(UsersService).findOrCreateUser(email));
    });

    server.post('/users', request => factories.createUser(userSchema.parse(request.body ?? {})));

    server.post('/messages', async request => {
        const {senderToken, recipientId, bodies} = messagesSchema.parse(request.body);
        const sender = await app.get(SessionsService).authenticateToken(senderToken);
        for (const body of bodies) {
            await app.get(MessagesService).sendMessage(sender, {clientId: randomUUID(), recipientId, body});
        }
        return {};
    });

    server.post('/dishes', async request => {
        const {ownerId, ...overrides} = dishSchema.parse(request.body);
        const defaults = ILLUSTRATED_DISHES[dishCount++ % ILLUSTRATED_DISHES.length]!;
        const owner = {id: ownerId, role: 'member', status: 'active'} as const;
        const {id, title} = await postDish(app, owner, {...defaults, ...overrides});
        return {id, title};
    });
}

/** The unauthenticated API of the preview's side panel and of Playwright. Listen on a loopback address only. */
export function createControlServer(targets: ControlTargets): FastifyInstance {
    const adapter = new FastifyAdapter({forceCloseConnections: true});
    adapter.enableCors(LOCAL_CORS_OPTIONS);
    const server = adapter.getInstance<FastifyInstance>();

    // CORS only hides the response. Without this check, any open website could still send POST /reset.
    server.addHook('onRequest', async ({headers: {origin}}, reply) => {
        if (origin !== undefined && !LOCAL_CORS_OPTIONS.origin.test(origin)) {
            await reply.code(403).send({message: `origin ${origin} is not local`});
        }
    });
    server.setErrorHandler((error, _request, reply) =>
        error instanceof z.ZodError ? reply.code(400).send({message: z.prettifyError(error)}) : reply.send(error),
    );
    registerStateRoutes(server, targets);
    registerFactoryRoutes(server, targets);
    return server;
}
