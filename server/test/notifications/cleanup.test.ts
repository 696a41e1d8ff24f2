import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {DELETION_BATCH_SIZE} from '../../src/notifications/notification-cleanup.service.js';
import {createMessagingPair} from '../support/messaging.js';
import {setUpTestServer} from '../support/test-server.js';
import {voteOnNextMatchup} from '../support/voting.js';

const server = setUpTestServer();

/** Ages the rows instead of advancing the clock, which would expire the tokens. */
async function runCleanupAfter(dayCount: number) {
    await server.database.execute(
        sql`UPDATE notifications SET created_at = created_at - make_interval(days => ${dayCount})`,
    );
    server.clock.advanceTime(1000);
    await server.runJob('delete-old-notifications');
}

async function voteAsNewUser() {
    const {status} = await voteOnNextMatchup(await server.createClient());
    expect(status).toBe(201);
}

async function createOwnerWithFirstVote() {
    const owner = await server.factories.createUser();
    await server.factories.createDish({ownerId: owner.id});
    await server.factories.createDish();
    await voteAsNewUser();
    return server.getClient(owner);
}

describe('the notification cleanup', () => {
    it.each([
        [89, 1],
        [90, 0],
    ])('after %i days leaves %i notifications', async (dayCount, expectedCount) => {
        const api = await createOwnerWithFirstVote();

        await runCleanupAfter(dayCount);

        expect(await api.getAllItems('/notifications')).toHaveLength(expectedCount);
    });

    it('does not let a later vote notify of a first vote again', async () => {
        const api = await createOwnerWithFirstVote();
        await runCleanupAfter(90);

        await voteAsNewUser();

        expect(await api.getAllItems('/notifications')).toEqual([]);
    });

    it('does not let a repeated follow notify again', async () => {
        const {recipient, recipientApi, senderApi} = await createMessagingPair(server);
        await senderApi.put(`/users/${recipient.id}/follow`);
        await senderApi.delete(`/users/${recipient.id}/follow`);
        await recipientApi.put('/notifications/read', {until: server.clock.getNow()});
        await runCleanupAfter(90);

        await senderApi.put(`/users/${recipient.id}/follow`);

        expect(await recipientApi.getAllItems('/notifications')).toMatchObject([{type: 'new_follower', isRead: true}]);
    });

    it('deletes more than one batch', async () => {
        const {id} = await server.factories.createUser();
        await server.database.execute(sql`
            INSERT INTO notifications (user_id, type, occurrence_key, created_at)
            SELECT ${id}, 'rank_change', number::text, ${server.clock.getNow()}
            FROM generate_series(0, ${DELETION_BATCH_SIZE}::int) number`);

        await runCleanupAfter(90);

        expect(await server.database.execute(sql`SELECT FROM notifications`)).toBe(0);
    });
});
