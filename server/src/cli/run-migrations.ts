import {migrateDatabase} from '../database/migrate-database.js';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
    console.error('DATABASE_URL is not set');
    process.exit(1);
}
try {
    const migrationNames = await migrateDatabase(databaseUrl);
    console.log(`Applied ${migrationNames.length} migrations`);
} catch (error) {
    console.error(`Cannot migrate: ${(error as Error).message}`);
    process.exitCode = 1;
}
