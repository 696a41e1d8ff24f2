import {STATUS_CODES} from 'node:http';
import type {Duplex} from 'node:stream';
import {HttpException, Logger} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {isConnectionError} from '../database/connection-errors.js';
import {ApiException} from './api-error.js';
import type {ErrorCode} from './error-codes.js';

const ERROR_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
    404: 'not_found',
    413: 'payload_too_large',
    415: 'unsupported_media_type',
};

const logger = new Logger('ErrorResponses');

function getHttpStatus(error: Error & {statusCode?: number}): number {
    return error instanceof HttpException ? error.getStatus() : (error.statusCode ?? 500);
}

/** True for an error that is answered with `internal_error`. */
export function isUnexpectedError(error: Error): boolean {
    return !(error instanceof ApiException) && getHttpStatus(error) >= 500 && !isConnectionError(error);
}

/** Gives errors from Nest, Fastify, PostgreSQL and the services one response shape. */
function toApiException(error: Error): ApiException {
    if (error instanceof ApiException) {
        return error;
    }
    const status = getHttpStatus(error);
    if (status < 500) {
        return new ApiException(ERROR_CODE_BY_STATUS[status] ?? 'invalid_request', error.message);
    }
    logger.error(error);
    return isConnectionError(error)
        ? new ApiException('service_unavailable', 'the database is unavailable; repeat the request')
        : new ApiException('internal_error', 'the request failed with an unexpected error');
}

export function sendErrorReply(reply: FastifyReply, error: Error): void {
    const exception = toApiException(error);
    const body = exception.toApiError();
    void reply.status(body.statusCode).type('application/json').headers(exception.headers).send(body);
}

/** For a request that Fastify does not route: an upgrade, or one that the HTTP parser refused. */
export function closeStreamWithError(stream: Duplex, error: Error): void {
    const body = toApiException(error).toApiError();
    const json = JSON.stringify(body);
    const head = [
        `HTTP/1.1 ${body.statusCode} ${STATUS_CODES[body.statusCode]}`,
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${Buffer.byteLength(json)}`,
    ];
    stream.end(`${head.join('\r\n')}\r\n\r\n${json}`, () => stream.destroy());
}
