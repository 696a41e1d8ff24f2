import {randomBytes} from 'node:crypto';
import pg from 'pg';
import sql, {raw} from 'sql-template-tag';
import type {Database} from '../src/database/database.js';
import {DEVELOPMENT_DATABASE_URL} from './development-config.js';

const REFERENCE_TABLE_NAMES = ['migrations', 'regions', 'cities'];

function getDatabaseName(databaseUrl: string): string {
    return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `statement` in the maintenance database of the same server. Exits when that server is unreachable. */
async function queryServer(databaseUrl: string, statement: string, values?: unknown[]): Promise<pg.QueryResult> {
    const url = new URL(databaseUrl);
    url.pathname = '/postgres';
    const client = new pg.Client(url.href);
    try {
        await client.connect();
    } catch (error) {
        const {message, code} = error as NodeJS.ErrnoException;
        console.error(
            `Cannot connect to PostgreSQL at ${url.host} (${message || code}). Start it, or set DATABASE_URL.`,
        );
        process.exit(1);
    }
    try {
        return await client.query(statement, values);
    } finally {
        await client.end();
    }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
    const name = getDatabaseName(databaseUrl);
    const {rowCount} = await queryServer(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
        await queryServer(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    }
}

/** Creates a randomly named database on the development server, empty or as a copy, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
    const url = new URL(DEVELOPMENT_DATABASE_URL);
    const name = `cloche_temporary_${randomBytes(6).toString('hex')}`;
    const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
    await queryServer(url.href, `CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(templateName)}`);
    url.pathname = `/${name}`;
    return url.href;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await queryServer(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

/** Deletes every row and queued job, except the reference data. On small tables this is faster than TRUNCATE. */
export async function deleteAllRows(database: Database): Promise<void> {
    const tables = await database.queryRows<{name: string}>(sql`
        SELECT quote_ident(tablename) AS name FROM pg_tables
        WHERE schemaname = 'public' AND tablename <> ALL (${REFERENCE_TABLE_NAMES})`);
    // One statement, so that foreign keys are checked only after all tables are empty.
    const deletions = tables.map(({name}, index) => `deletion_${index} AS (DELETE FROM ${name})`);
    const statement = raw(`WITH ${deletions.join(', ')} DELETE FROM pgboss.job`);
    await database.execute(statement);
    // The second run removes the rows that triggers wrote during the first.
    await database.execute(statement);
}
