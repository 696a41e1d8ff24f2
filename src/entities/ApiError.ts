import type {Schemas} from './ApiTypes';

export type ApiErrorBody = Schemas['ApiError'];

/** The server's codes, and the client's own for a request that received no usable response. */
export type ErrorCode = ApiErrorBody['code'] | 'network_unavailable' | 'request_timeout' | 'unexpected_response';

interface ResponseDetails {
    statusCode?: number;
    details?: ApiErrorBody['details'];
    headers?: Headers;
}

export class ApiError extends Error {
    readonly code: ErrorCode;
    /** Undefined when the request received no response. */
    readonly statusCode?: number;
    readonly details?: ApiErrorBody['details'];
    readonly headers?: Headers;

    constructor(code: ErrorCode, message: string, {statusCode, details, headers}: ResponseDetails = {}) {
        super(message);
        this.name = 'ApiError';
        this.code = code;
        this.statusCode = statusCode;
        this.details = details;
        this.headers = headers;
    }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
    return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server's response did not arrive, so the request may have succeeded. A proxy then sends 502 or 504. */
export function isResponseLost(error: unknown): boolean {
    if (hasErrorCode(error, 'unexpected_response')) {
        return error.statusCode === 502 || error.statusCode === 504;
    }
    return hasErrorCode(error, 'network_unavailable', 'request_timeout');
}
