import {expect, it} from 'vitest';
import {createDataSource} from '../src/database/data-source.js';
import {setUpCompetitionTests} from './competitions/competition-test-server.js';

const {server, createCompetition, createEntrants} = setUpCompetitionTests();

/** Reverts the schema to its state before the named migration, and migrates the rows that exist again. */
async function repeatMigration(name: string) {
    const dataSource = await createDataSource(server.variables.DATABASE_URL).initialize();
    try {
        while ((await dataSource.query('SELECT FROM migrations WHERE starts_with(name, $1)', [name])).length > 0) {
            await dataSource.undoLastMigration();
        }
        const migrations = await dataSource.runMigrations();
        expect(migrations[0]?.name).toContain(name);
    } finally {
        await dataSource.destroy();
    }
}

it('IndexWordPrefixes makes existing titles searchable by separate words', async () => {
    await server.factories.createDish({title: 'Miso Short Rib'});

    await repeatMigration('IndexWordPrefixes');

    const api = await server.createClient();
    expect(await api.getAllItems('/discover/search?subject=dish&q=rib+miso')).toHaveLength(1);
});

it('CountEntries counts the active entries that exist', async () => {
    const {id} = await createCompetition();
    const [entrant] = await createEntrants(id, [{}, {}, {}]);
    await entrant.api.delete(`/dishes/${entrant.dish.id}`);

    await repeatMigration('CountEntries');

    expect((await entrant.api.get(`/competitions/${id}`)).body.entryCount).toBe(2);
});
