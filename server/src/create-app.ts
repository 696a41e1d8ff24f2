import {StandardSchemaSerializerInterceptor} from '@nestjs/common';
import {NestFactory, Reflector} from '@nestjs/core';
import {FastifyAdapter, type NestFastifyApplication} from '@nestjs/platform-fastify';
import {Logger} from 'nestjs-pino';
import {AppModule} from './app.module.js';
import {ApiExceptionFilter} from './common/api-exception.filter.js';
import {createValidationPipe} from './common/validation.js';
import type {AppDependencies} from './core.module.js';

const MAX_JSON_BODY_BYTES = 64 * 1024;

/** Builds the server. The caller starts it with `listen`. */
export async function createApp(dependencies: AppDependencies): Promise<NestFastifyApplication> {
    const adapter = new FastifyAdapter({
        bodyLimit: MAX_JSON_BODY_BYTES,
        trustProxy: dependencies.config.env.TRUSTED_PROXIES,
    });
    const app = await NestFactory.create<NestFastifyApplication>(AppModule.forRoot(dependencies), adapter, {
        bufferLogs: true,
        abortOnError: false,
    });
    app.useLogger(app.get(Logger));
    app.useGlobalPipes(createValidationPipe());
    app.useGlobalInterceptors(new StandardSchemaSerializerInterceptor(app.get(Reflector)));
    app.useGlobalFilters(new ApiExceptionFilter());
    return app;
}
