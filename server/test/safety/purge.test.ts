import {readdir} from 'node:fs/promises';
import sql, {raw} from 'sql-template-tag';
import {beforeEach, describe, expect, it, vi} from 'vitest';
import {MediaStorage} from '../../src/media/storage/media-storage.js';
import {setUpTestServer} from '../support/test-server.js';
import {type Community, createCommunity, DISH_MARKER, USER_MARKER} from './community.js';

const SETUP_TIMEOUT_MS = 60_000;
const server = setUpTestServer();
let community: Community;

beforeEach(async () => {
    community = await createCommunity(server);
}, SETUP_TIMEOUT_MS);

/** The tables with a row that contains the subject's address, name or text. */
async function findTablesWithTraces() {
    const tables = await server.database.queryRows<{name: string}>(sql`
        SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`);
    const names: string[] = [];
    for (const {name} of tables) {
        const pattern = `${USER_MARKER}|${DISH_MARKER}`;
        if (await server.database.execute(sql`SELECT FROM ${raw(name)} scanned WHERE scanned::text ~* ${pattern}`)) {
            names.push(name);
        }
    }
    return names;
}

async function findStoredFiles() {
    const ids = [...community.dishIdentifiers, ...community.userIdentifiers];
    const paths = await readdir(server.variables.MEDIA_DIRECTORY, {recursive: true});
    return paths.filter(path => ids.some(id => path.includes(id)));
}

async function purgeSubject() {
    await community.subject.api.delete('/me');
    await server.runQueuedJobs();
}

/** The bystander's and the viewer's records, and their final ranks in the competition and the season. */
async function getOtherResults() {
    const {viewer, subject, viewerDish, bystanderDish, closedCompetitionId, pastSeasonId} = community;
    const lists = [
        `/competitions/${closedCompetitionId}/entries?sort=rank`,
        `/rankings?league=season&seasonId=${pastSeasonId}&subject=dish`,
        `/rankings?league=season&seasonId=${pastSeasonId}&subject=chef`,
    ];
    const rows = (await Promise.all(lists.map(path => viewer.api.getAllItems(path)))).flat();
    const dishes = await Promise.all([viewerDish, bystanderDish].map(({id}) => viewer.api.get(`/dishes/${id}`)));
    return {
        rows: rows.filter(row => (row.owner ?? row.chef).id !== subject.id),
        dishes: dishes.map(({body}) => body),
        votes: await server.database.queryRows(sql`SELECT matchup_id, winner_dish_id FROM votes ORDER BY matchup_id`),
    };
}

describe('the scans', () => {
    it('find the rows and files of an account that is not deleted', async () => {
        const expectedTables = ['users', 'dishes', 'recipes', 'messages', 'reports', 'search_terms'];

        expect(await findTablesWithTraces()).toEqual(
            expect.arrayContaining(expectedTables.map(name => `public.${name}`)),
        );
        expect(await findStoredFiles()).toEqual(
            expect.arrayContaining([expect.stringMatching(/^uploads/), expect.stringMatching(/^media/)]),
        );
    });
});

describe('the purge', () => {
    it('leaves no address, name or text in any table', async () => {
        await purgeSubject();

        expect(await findTablesWithTraces()).toEqual([]);
    });

    it("leaves no admin's reason for disqualifying the member", async () => {
        const admin = await server.createClient({role: 'admin'});
        const entries = await admin.getAllItems(`/admin/competitions/${community.closedCompetitionId}/entries`);
        const {id} = entries.find(({owner}) => owner.id === community.subject.id);
        await admin.put(`/admin/entries/${id}/disqualification`, {reason: `${USER_MARKER} copied it`});
        expect(await findTablesWithTraces()).toContain('public.entries');

        await purgeSubject();

        expect(await findTablesWithTraces()).toEqual([]);
    });

    it('leaves no photo, avatar or partial upload in the media store', async () => {
        await purgeSubject();

        expect(await findStoredFiles()).toEqual([]);
    });

    it('keeps only a keyed hash of a suspended account', async () => {
        await server.factories.setUserStatus(community.subject.id, 'suspended');

        await purgeSubject();

        expect(await findTablesWithTraces()).toEqual([]);
        expect(await server.database.execute(sql`SELECT FROM suspended_addresses`)).toBe(1);
    });

    it("changes no other member's record or final rank", async () => {
        const expectedResults = await getOtherResults();

        await purgeSubject();

        expect(expectedResults.rows).toHaveLength(6);
        expect(await getOtherResults()).toEqual(expectedResults);
    });

    it('completes on retry after the media store failed', async () => {
        vi.spyOn(server.app.get(MediaStorage), 'deletePrefix').mockRejectedValueOnce(new Error('store is unreachable'));
        await expect(purgeSubject()).rejects.toThrow('store is unreachable');

        await server.runJob('reschedule-purges');
        await server.runQueuedJobs();

        expect([...(await findTablesWithTraces()), ...(await findStoredFiles())]).toEqual([]);
        expect(await server.database.execute(sql`SELECT FROM users WHERE id = ${community.subject.id}`)).toBe(0);
    });
});
