import {type ArgumentsHost, Catch, type ExceptionFilter, HttpException, Logger} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {ApiException} from './api-error.js';
import type {ErrorCode} from './error-codes.js';

const ERROR_CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
    404: 'not_found',
    413: 'payload_too_large',
    415: 'unsupported_media_type',
};

/** Gives errors from Nest, Fastify and the services one response shape. */
@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
    private readonly logger = new Logger(ApiExceptionFilter.name);

    catch(error: Error, host: ArgumentsHost): void {
        const exception = this.toApiException(error);
        const body = exception.toApiError();
        const reply = host.switchToHttp().getResponse<FastifyReply>();
        void reply.status(body.statusCode).type('application/json').headers(exception.headers).send(body);
    }

    private toApiException(error: Error & {statusCode?: number}): ApiException {
        if (error instanceof ApiException) {
            return error;
        }
        const status = error instanceof HttpException ? error.getStatus() : error.statusCode;
        if (status !== undefined && status < 500) {
            return new ApiException(ERROR_CODE_BY_STATUS[status] ?? 'invalid_request', error.message);
        }
        this.logger.error(error);
        return new ApiException('internal_error', 'the request failed with an unexpected error');
    }
}
