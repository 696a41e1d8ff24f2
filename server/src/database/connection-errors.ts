import pg from 'pg';

/** Connection exception, insufficient resources, and shutdown or termination by the operator. */
const UNAVAILABLE_SQLSTATE = /^(080|53|57P)/;
/** The errors that `pg` creates itself have no code. */
const DRIVER_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;
const NETWORK_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** True when a query failed because of the connection or the state of PostgreSQL, so that a repetition can succeed. */
export function isConnectionError(error: unknown): boolean {
    if (error instanceof pg.DatabaseError) {
        return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
    }
    return (
        error instanceof Error &&
        (DRIVER_MESSAGE.test(error.message) || NETWORK_ERROR_CODE.test((error as NodeJS.ErrnoException).code ?? ''))
    );
}
