import {beforeAll, beforeEach} from 'vitest';
import {CompetitionFactories} from '../../dev/competition-factories.js';
import {DomainEvents} from '../../src/common/domain-events.js';
import {setUpTestServer, TEST_START_TIME} from '../support/test-server.js';

const EVENT_NAMES = ['competitionOpened', 'competitionClosed', 'entryRankChanged', 'entryDisqualified'] as const;

/** A test server whose clock stands still, and which records the competition events. */
export function setUpCompetitionTests() {
    const server = setUpTestServer();
    const events: {name: string; event: any}[] = [];
    beforeAll(() => {
        for (const name of EVENT_NAMES) {
            server.app.get(DomainEvents).addListener(name, async event => void events.push({name, event}));
        }
    });
    beforeEach(() => {
        server.clock.freezeTime(TEST_START_TIME);
        events.length = 0;
    });

    const createCompetition: CompetitionFactories['createCompetition'] = overrides =>
        new CompetitionFactories(server.app).createCompetition(overrides);
    const createEntry: CompetitionFactories['createEntry'] = overrides =>
        new CompetitionFactories(server.app).createEntry(overrides);

    /** A member with one live dish. */
    async function createOwnerWithDish(userOverrides = {}, dishOverrides = {}) {
        const user = await server.factories.createUser(userOverrides);
        const dish = await server.factories.createDish({ownerId: user.id, ...dishOverrides});
        return {user, dish, api: server.getClient(user)};
    }

    /** Members with one entry each, titled "Dish 1", "Dish 2" and so on. */
    async function createEntrants(competitionId: string, records: object[]) {
        const entrants = [];
        for (const [index, record] of records.entries()) {
            const owner = await createOwnerWithDish({}, {title: `Dish ${index + 1}`});
            const {id: entryId} = await createEntry({competitionId, dish: owner.dish, ...record});
            entrants.push({...owner, entryId});
        }
        return entrants as any[];
    }

    async function listEntries(competitionId: string, sort = 'rank') {
        const {body} = await (await server.createClient()).get(`/competitions/${competitionId}/entries?sort=${sort}`);
        return body.items;
    }

    async function listRanks(competitionId: string, sort = 'rank') {
        return (await listEntries(competitionId, sort)).map(entry => [entry.dish?.title, entry.rank]);
    }

    function listEvents(name: (typeof EVENT_NAMES)[number]) {
        return events.filter(record => record.name === name).map(record => record.event);
    }

    return {
        server,
        createCompetition,
        createEntry,
        createOwnerWithDish,
        createEntrants,
        listEntries,
        listRanks,
        listEvents,
    };
}
