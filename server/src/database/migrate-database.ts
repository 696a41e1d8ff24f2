import {importCities} from '../locations/import-cities.js';
import {createDataSource} from './data-source.js';

/** Applies the pending migrations and imports the city list. Returns the names of the applied migrations. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
    const dataSource = await createDataSource(databaseUrl).initialize();
    try {
        const migrations = await dataSource.runMigrations();
        await importCities(dataSource);
        return migrations.map(migration => migration.name);
    } finally {
        await dataSource.destroy();
    }
}
