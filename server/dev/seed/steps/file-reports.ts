import {randomUUID} from 'node:crypto';
import type {AuthenticatedUser} from '../../../src/auth/authenticated-user.js';
import {SessionsService} from '../../../src/auth/sessions.service.js';
import {BlocksService} from '../../../src/blocks/blocks.service.js';
import {MessagesService} from '../../../src/messages/messages.service.js';
import {ActionsService} from '../../../src/moderation/actions.service.js';
import type {NewAction} from '../../../src/moderation/moderation.schemas.js';
import {QueueService} from '../../../src/moderation/queue.service.js';
import type {NewReport} from '../../../src/moderation/reports/reports.schemas.js';
import {ReportsService} from '../../../src/moderation/reports/reports.service.js';
import {Factories, type UserOverrides} from '../../factories.js';
import {postDish} from '../../post-dish.js';
import {getSeededUser, type SeedContext, type SeededDish, TEST_COOK_EMAIL} from '../seed-context.js';

type ReportContent = Pick<NewReport, 'reason' | 'note'>;

async function createOffender({app}: SeedContext, overrides: UserOverrides): Promise<AuthenticatedUser> {
    const {token} = await new Factories(app).createUser(overrides);
    return app.get(SessionsService).authenticateToken(token);
}

function listMemberDishes({dishes}: SeedContext): SeededDish[] {
    return dishes.filter(({owner}) => owner.role === 'member' && owner.email !== TEST_COOK_EMAIL);
}

async function reportDish({app, users}: SeedContext, dish: SeededDish, contents: ReportContent[]): Promise<void> {
    const reporters = users.filter(({id}) => id !== dish.owner.id).slice(-contents.length);
    for (const [index, content] of contents.entries()) {
        await app
            .get(ReportsService)
            .createReport(reporters[index]!.id, {targetType: 'dish', targetId: dish.id, ...content});
    }
}

async function resolveCase(context: SeedContext, ownerId: string, action: NewAction): Promise<void> {
    const moderator = getSeededUser(context, 'moderator@cloche.test');
    const {items} = await context.app.get(QueueService).listOpenCases(moderator, {limit: 100});
    const {id} = items.find(({target}) => target.owner.id === ownerId)!;
    await context.app.get(ActionsService).resolveCase(moderator, id, action);
}

/** Fills the Resolved list and the test cook's blocked list, and suspends suspended@cloche.test. */
export async function resolveEarlierReports(context: SeedContext): Promise<void> {
    const dish = listMemberDishes(context)[0]!;
    await reportDish(context, dish, [{reason: 'not_homemade', note: 'Too neat to be homemade.'}]);
    await resolveCase(context, dish.owner.id, {type: 'dismiss'});

    const cook = getSeededUser(context, TEST_COOK_EMAIL);
    const offender = await createOffender(context, {
        email: 'suspended@cloche.test',
        displayName: 'votes4votes',
        bio: 'Vote for my dishes and I vote for yours.',
    });
    const body = 'Pick my lasagna whenever you see it, and I will do the same for you.';
    const {id: targetId} = await context.app
        .get(MessagesService)
        .sendMessage(offender, {clientId: randomUUID(), recipientId: cook.id, body});
    const report = {targetType: 'message', targetId, reason: 'spam', note: 'Offers to trade votes.'} as const;
    await context.app.get(ReportsService).createReport(cook.id, report);
    await context.app.get(BlocksService).blockUser(cook.id, offender.id);
    await resolveCase(context, offender.id, {type: 'suspend', reason: 'Trading votes with other members.'});
}

/** Leaves an auto-hidden dish, a copied photo and a spam message in the moderation queue. */
export async function fileOpenReports(context: SeedContext): Promise<void> {
    const {app, catalog, users} = context;
    await reportDish(context, listMemberDishes(context)[1]!, [
        {reason: 'not_homemade', note: 'This is the photo from a restaurant menu.'},
        {reason: 'not_homemade', note: ''},
        {reason: 'spam', note: ''},
    ]);

    const spammer = await createOffender(context, {email: 'dealz4u@cloche.test', displayName: 'dealz4u'});
    await postDish(app, spammer, catalog[4]!);

    const recipientId = users.at(-1)!.id;
    const body = 'Love your cooking! Chef knives are 80% off in my shop, today only.';
    const {id: targetId} = await app
        .get(MessagesService)
        .sendMessage(spammer, {clientId: randomUUID(), recipientId, body});
    const note = 'Sends everyone the same link to a knife shop.';
    await app.get(ReportsService).createReport(recipientId, {targetType: 'message', targetId, reason: 'spam', note});
}
