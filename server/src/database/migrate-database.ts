import {type DataSource, MigrationExecutor} from 'typeorm';
import {importCities} from '../locations/import-cities.js';
import {createDataSource} from './data-source.js';

async function connectToDatabase(databaseUrl: string): Promise<DataSource> {
    try {
        return await createDataSource(databaseUrl).initialize();
    } catch (error) {
        const {message, code} = error as NodeJS.ErrnoException;
        throw new Error(`cannot connect to the database at DATABASE_URL: ${message || code}`, {cause: error});
    }
}

/** Applies the pending migrations and imports the city list. Returns the names of the applied migrations. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
    const dataSource = await connectToDatabase(databaseUrl);
    try {
        // Serializes parallel runs. `destroy` closes this connection, which releases the lock.
        await dataSource.createQueryRunner().query(`SELECT pg_advisory_lock(hashtextextended('migrations', 0))`);
        const migrations = await dataSource.runMigrations();
        await importCities(dataSource);
        return migrations.map(migration => migration.name);
    } finally {
        await dataSource.destroy();
    }
}

export async function assertDatabaseMigrated(databaseUrl: string): Promise<void> {
    const dataSource = await connectToDatabase(databaseUrl);
    try {
        const {length: pendingCount} = await new MigrationExecutor(dataSource).getPendingMigrations();
        if (pendingCount > 0) {
            throw new Error(`the database has pending migrations (${pendingCount}); run "npm run migration:run"`);
        }
    } finally {
        await dataSource.destroy();
    }
}
