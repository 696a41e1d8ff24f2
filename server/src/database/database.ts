import {AsyncLocalStorage} from 'node:async_hooks';
import {Injectable, Logger, type OnApplicationShutdown} from '@nestjs/common';
import {camelCase, memoize} from 'es-toolkit';
import pg from 'pg';
import sql, {type Sql} from 'sql-template-tag';
import {Config} from '../config/config.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const UNIQUE_VIOLATION = '23505';

/**
 * Both features start from a plan's estimated cost. JIT compilation then takes longer than any request's query, and a
 * parallel plan can replace an index walk with a scan of the whole table on every core.
 */
export const SESSION_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0';

const toPropertyName = memoize(camelCase);

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
    return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION && error.constraint === constraintName;
}

/** Sends the queries of the current tick in one system call. */
function batchWrites({connection: {stream}}: pg.PoolClient): void {
    stream.cork();
    process.nextTick(() => stream.uncork());
}

/**
 * Runs each query as a named prepared statement, and returns rows with camelCase properties.
 * Inside `runInTransaction`, every query of the same asynchronous call chain joins that transaction, and queries
 * that are started together share one round trip. PostgreSQL still runs them one after another, in that order.
 */
@Injectable()
export class Database implements OnApplicationShutdown {
    private readonly logger = new Logger(Database.name);
    private readonly transactionClient = new AsyncLocalStorage<pg.PoolClient>();
    private readonly statementNames = new Map<string, string>();
    private readonly pool: pg.Pool;

    constructor(config: Config) {
        this.pool = new pg.Pool({
            connectionString: config.env.DATABASE_URL,
            max: config.env.DATABASE_POOL_SIZE,
            options: SESSION_OPTIONS,
            pipeline: true,
            connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
            // Prepared statements and their plans live as long as the connection.
            idleTimeoutMillis: 0,
            // Keeps a firewall from discarding an idle connection, and detects a host that stopped answering.
            keepAlive: true,
            keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
        });
        // A dropped connection emits `error` on its client, and on the pool if it was idle. Unhandled, either would
        // end the process. The pool opens a replacement on demand.
        this.pool.on('connect', client => client.on('error', error => this.logger.warn(error.message)));
        this.pool.on('error', () => undefined);
    }

    async onApplicationShutdown(): Promise<void> {
        await this.pool.end();
    }

    async queryRows<Row>(statement: Sql): Promise<Row[]> {
        const {fields, rows} = await this.sendQuery(statement);
        const propertyNames = fields.map(field => toPropertyName(field.name));
        return rows.map(row => Object.fromEntries(propertyNames.map((key, index) => [key, row[index]])) as Row);
    }

    async queryOptionalRow<Row>(statement: Sql): Promise<Row | undefined> {
        const [row] = await this.queryRows<Row>(statement);
        return row;
    }

    async queryRow<Row>(statement: Sql): Promise<Row> {
        const row = await this.queryOptionalRow<Row>(statement);
        if (!row) {
            throw new Error(`statement returned no row: ${statement.text}`);
        }
        return row;
    }

    /** Returns the number of affected rows. */
    async execute(statement: Sql): Promise<number> {
        const {rowCount} = await this.sendQuery(statement);
        return rowCount ?? 0;
    }

    /** Commits when `work` resolves and rolls back when it rejects. A nested call joins the outer transaction. */
    async runInTransaction<Result>(work: () => Promise<Result>): Promise<Result> {
        if (this.transactionClient.getStore()) {
            return work();
        }
        const client = await this.pool.connect();
        try {
            batchWrites(client);
            // BEGIN travels with the first query of `work`, which must end before the connection is released.
            const begin = client.query('BEGIN');
            begin.catch(() => undefined);
            const result = await this.transactionClient.run(client, work);
            await begin;
            const {command} = await client.query('COMMIT');
            if (command !== 'COMMIT') {
                throw new Error('transaction was rolled back because one of its statements failed');
            }
            return result;
        } catch (error) {
            // ROLLBACK fails only on a dropped connection, which the pool discards on release.
            await client.query('ROLLBACK').catch(() => undefined);
            throw error;
        } finally {
            client.release();
        }
    }

    /** Holds a named lock for each key until the transaction ends. One call takes its locks in a fixed order. */
    async acquireLocks(keys: string[]): Promise<void> {
        await this.execute(sql`
            SELECT pg_advisory_xact_lock(hash)
            FROM (SELECT hashtextextended(key, 0) AS hash FROM unnest(${keys}::text[]) key ORDER BY hash) hashes`);
    }

    /** The current transaction's connection, or the pool. For libraries that bring their own SQL. */
    getClient(): pg.Pool | pg.PoolClient {
        return this.transactionClient.getStore() ?? this.pool;
    }

    private sendQuery({text, values}: Sql): Promise<pg.QueryArrayResult> {
        const name = this.statementNames.get(text) ?? this.addStatementName(text);
        const client = this.transactionClient.getStore();
        if (client) {
            batchWrites(client);
        }
        return (client ?? this.pool).query({name, text, values, rowMode: 'array'});
    }

    private addStatementName(text: string): string {
        const name = `statement_${this.statementNames.size}`;
        this.statementNames.set(text, name);
        return name;
    }
}
