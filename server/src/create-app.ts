import {StandardSchemaSerializerInterceptor} from '@nestjs/common';
import {NestFactory, Reflector} from '@nestjs/core';
import {FastifyAdapter, type NestFastifyApplication} from '@nestjs/platform-fastify';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {Logger} from 'nestjs-pino';
import {ApiExceptionFilter} from './api-exception.filter.js';
import {AppModule} from './app.module.js';
import {SessionsService} from './auth/sessions.service.js';
import {ApiException} from './common/api-error.js';
import {closeStreamWithError, sendErrorReply} from './common/error-responses.js';
import {createValidationPipe} from './common/validation.js';
import type {AppDependencies} from './core.module.js';

const MAX_JSON_BODY_BYTES = 64 * 1024;

/** Builds the server. The caller starts it with `listen`. */
export async function createApp(dependencies: AppDependencies): Promise<NestFastifyApplication> {
    const adapter = new FastifyAdapter({
        bodyLimit: MAX_JSON_BODY_BYTES,
        trustProxy: dependencies.config.env.TRUSTED_PROXIES,
        // Without the next three options, Fastify sends errors in a shape of its own.
        return503OnClosing: false,
        frameworkErrors: (error: Error, _request: FastifyRequest, reply: FastifyReply) => sendErrorReply(reply, error),
        clientErrorHandler: (error, socket) =>
            closeStreamWithError(socket, new ApiException('invalid_request', error.message)),
    });
    const app = await NestFactory.create<NestFastifyApplication>(AppModule.forRoot(dependencies), adapter, {
        bufferLogs: true,
        abortOnError: false,
    });
    app.useLogger(app.get(Logger));
    app.useGlobalPipes(createValidationPipe());
    app.useGlobalInterceptors(new StandardSchemaSerializerInterceptor(app.get(Reflector)));
    app.useGlobalFilters(new ApiExceptionFilter(app.get(SessionsService)));
    return app;
}
