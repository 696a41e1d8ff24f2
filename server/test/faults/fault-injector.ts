import pg from 'pg';
import {onTestFinished, vi} from 'vitest';
import type {TestServer} from '../support/test-server.js';

const LOCK_KEY = 1;
const WAIT_OPTIONS = {timeout: 30_000, interval: 20};

/** `write` is directly after the row is written, and `commit` is after PostgreSQL has received COMMIT. */
export type TransactionPhase = 'write' | 'commit';

/** Causes faults in the test server's own database, through a connection that those faults do not affect. */
export class FaultInjector {
    constructor(private readonly client: pg.Client) {}

    async queryRows(text: string, values?: unknown[]) {
        return (await this.client.query(text, values)).rows;
    }

    /** Blocks every transaction that changes a row of `table`, so that a fault hits a known point of it. */
    async blockWrites(table: string, phase: TransactionPhase = 'write') {
        await this.client.query(`
            CREATE FUNCTION wait_for_fault() RETURNS trigger LANGUAGE plpgsql
                AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(${LOCK_KEY}); RETURN NULL; END';
            CREATE CONSTRAINT TRIGGER wait_for_fault AFTER INSERT OR UPDATE OR DELETE ON ${table}
                DEFERRABLE INITIALLY ${phase === 'commit' ? 'DEFERRED' : 'IMMEDIATE'}
                FOR EACH ROW EXECUTE FUNCTION wait_for_fault();
            SELECT pg_advisory_lock(${LOCK_KEY})`);
    }

    /** Blocks every statement that uses `table`, reads included. */
    async lockTable(table: string) {
        await this.client.query(`BEGIN; LOCK TABLE ${table}`);
        return () => this.client.query('COMMIT');
    }

    async waitForBlockedStatement() {
        const blockedSessions =
            'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
        await vi.waitUntil(async () => (await this.queryRows(blockedSessions)).length > 0, WAIT_OPTIONS);
    }

    /** Resolves when the blocked transactions have ended, because dropping the trigger waits for their table locks. */
    async unblockWrites() {
        await this.client.query('SELECT pg_advisory_unlock_all()');
        await this.client.query('DROP FUNCTION IF EXISTS wait_for_fault CASCADE');
    }

    /** Ends every other session of this database, LISTEN connections included, and waits until they are gone. */
    async terminateConnections() {
        const sessions = await this.queryRows(`
            SELECT pid, pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`);
        const findRemaining = () =>
            this.queryRows('SELECT FROM pg_stat_activity WHERE pid = ANY ($1)', [sessions.map(({pid}) => pid)]);
        await vi.waitUntil(async () => (await findRemaining()).length === 0, WAIT_OPTIONS);
    }
}

export async function createFaultInjector(server: TestServer) {
    const client = new pg.Client(server.variables.DATABASE_URL);
    await client.connect();
    const injector = new FaultInjector(client);
    onTestFinished(async () => {
        await injector.unblockWrites();
        await client.end();
    });
    return injector;
}
