import {DataSource, type MigrationInterface} from 'typeorm';
import {expect, it, onTestFinished} from 'vitest';
import {IndexWordPrefixes1799644800000} from '../src/database/migrations/1799644800000-IndexWordPrefixes.js';
import {CountEntries1799644900000} from '../src/database/migrations/1799644900000-CountEntries.js';
import {setUpCompetitionTests} from './competitions/competition-test-server.js';

const {server, createCompetition, createEntrants} = setUpCompetitionTests();

/** Reverts the migration, and applies it again to the rows that exist. */
async function repeatMigration(migration: MigrationInterface) {
    const dataSource = await new DataSource({type: 'postgres', url: server.variables.DATABASE_URL}).initialize();
    onTestFinished(() => dataSource.destroy());
    await dataSource.transaction(async ({queryRunner}) => {
        await migration.down(queryRunner!);
        await migration.up(queryRunner!);
    });
}

it('IndexWordPrefixes makes existing titles searchable by separate words', async () => {
    await server.factories.createDish({title: 'Miso Short Rib'});

    await repeatMigration(new IndexWordPrefixes1799644800000());

    const api = await server.createClient();
    expect(await api.getAllItems('/discover/search?subject=dish&q=rib+miso')).toHaveLength(1);
});

it('CountEntries counts the active entries that exist', async () => {
    const {id} = await createCompetition();
    const [entrant] = await createEntrants(id, [{}, {}, {}]);
    await entrant.api.delete(`/dishes/${entrant.dish.id}`);

    await repeatMigration(new CountEntries1799644900000());

    expect((await entrant.api.get(`/competitions/${id}`)).body.entryCount).toBe(2);
});
