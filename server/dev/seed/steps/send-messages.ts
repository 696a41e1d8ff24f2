import {randomUUID} from 'node:crypto';
import {Clock} from '../../../src/common/clock.js';
import {MessagesService} from '../../../src/messages/messages.service.js';
import {ThreadsService} from '../../../src/messages/threads.service.js';
import {NotificationsService} from '../../../src/notifications/notifications.service.js';
import messages from '../data/messages.json' with {type: 'json'};
import type {Schedule} from '../schedules.js';
import {getSeededUser, type SeedContext} from '../seed-context.js';

const UNREAD_HOUR_COUNT = 12;

async function sendMessage(context: SeedContext, {from, to, body, hoursAgo}: (typeof messages)[number]): Promise<void> {
    const sender = getSeededUser(context, `${from}@cloche.test`);
    const recipientId = getSeededUser(context, `${to}@cloche.test`).id;
    const message = await context.app
        .get(MessagesService)
        .sendMessage(sender, {clientId: randomUUID(), recipientId, body});
    if (hoursAgo > UNREAD_HOUR_COUNT) {
        await context.app.get(ThreadsService).markThreadRead(recipientId, message.threadId, message.sequence);
    }
}

export const MESSAGE_STEPS = messages.map(message => ({
    schedule: (endsAt => [endsAt.minus({hours: message.hoursAgo})]) satisfies Schedule,
    run: (context: SeedContext) => sendMessage(context, message),
}));

export async function markNotificationsRead({app, users}: SeedContext): Promise<void> {
    for (const user of users) {
        await app.get(NotificationsService).markNotificationsRead(user.id, app.get(Clock).getNow());
    }
}
