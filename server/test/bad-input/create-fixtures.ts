import sql, {raw} from 'sql-template-tag';
import {CompetitionFactories} from '../../dev/competition-factories.js';
import {PORTLAND_OREGON, SALEM_OREGON} from '../support/cities.js';
import {connectSocket} from '../support/socket-client.js';
import type {TestServer} from '../support/test-server.js';
import {createUpload, generatePhoto, getMediaKey, postPhotoDish, uploadContent} from '../support/uploads.js';
import {getMatchup, voteOnNextMatchup} from '../support/voting.js';
import type {KnownValues} from './value-arbitraries.js';

export const PROVIDER_ID = 'local';

async function findIdsByTable({database}: TestServer) {
    const tables = await database.queryRows<{name: string}>(sql`
        SELECT attrelid::regclass::text AS name FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
        WHERE attname = 'id' AND atttypid = 'uuid'::regtype AND relkind = 'r' AND relnamespace = 'public'::regnamespace
        ORDER BY 1`);
    const idsByTable: KnownValues['idsByTable'] = {};
    for (const {name} of tables) {
        const rows = await database.queryRows<{id: string}>(sql`SELECT id FROM ${raw(name)}`);
        idsByTable[name] = rows.map(({id}) => id);
    }
    return idsByTable;
}

/** Creates an admin who may call every operation, and rows of each kind that this admin can see. */
export async function createFixtures(server: TestServer) {
    const {factories} = server;
    const admin = await factories.createUser({role: 'admin', cityId: PORTLAND_OREGON});
    const member = await factories.createUser({displayName: 'Ramen Fan', cityId: SALEM_OREGON});
    const otherMember = await factories.createUser({cityId: SALEM_OREGON});
    const [api, memberApi] = [server.getClient(admin), server.getClient(member)];

    const {body: ownDish} = await postPhotoDish(api);
    const memberDish = await factories.createDish({ownerId: member.id, title: 'Ramen'});
    const otherDish = await factories.createDish({ownerId: otherMember.id});
    await factories.createDish({ownerId: otherMember.id});
    await uploadContent(api, await generatePhoto());
    await createUpload(api, 1000);

    const competitions = new CompetitionFactories(server.app);
    for (const state of ['upcoming', 'open', 'closed'] as const) {
        const {id: competitionId} = await competitions.createCompetition({state});
        for (const dish of state === 'upcoming' ? [] : [memberDish, otherDish]) {
            await competitions.createEntry({competitionId, dish, wins: 1});
        }
    }
    const {id: enteredCompetitionId} = await competitions.createCompetition();
    await competitions.createEntry({competitionId: enteredCompetitionId, dish: {...ownDish, ownerId: admin.id}});

    await voteOnNextMatchup(api);
    await voteOnNextMatchup(memberApi);
    await getMatchup(api);
    await api.put(`/users/${member.id}/follow`);
    await memberApi.put(`/users/${admin.id}/follow`);
    await api.put(`/dishes/${memberDish.id}/bookmark`);
    const {message} = await (await connectSocket(server, member)).sendMessage(admin, 'Hello');
    const blockedMember = await factories.createUser();
    await (await connectSocket(server, blockedMember)).sendMessage(admin, 'Buy now');
    await factories.createBlock(admin.id, blockedMember.id);

    await api.post('/reports', {targetType: 'message', targetId: message.id, reason: 'spam'});
    await memberApi.post('/reports', {targetType: 'user', targetId: otherMember.id, reason: 'spam'});
    await memberApi.post('/reports', {targetType: 'dish', targetId: otherDish.id, reason: 'spam'});
    const [firstCase] = await api.getAllItems('/moderation/cases');
    await api.post(`/moderation/cases/${firstCase.id}/actions`, {type: 'dismiss'});

    const {body: me} = await api.get('/me');
    const known: KnownValues = {
        idsByTable: await findIdsByTable(server),
        valuesByName: {
            cityId: [PORTLAND_OREGON, SALEM_OREGON],
            regionIds: [[], [me.region.id]],
            email: [member.email],
            km: [10, 50, 200],
            media: [getMediaKey(ownDish.media.url)],
            providers: [PROVIDER_ID],
            redirect_uri: ['app.cloche://oauth'],
        },
    };
    return {admin, known};
}
