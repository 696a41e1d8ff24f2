import {writeFile} from 'node:fs/promises';
import {NestFactory} from '@nestjs/core';
import {FastifyAdapter} from '@nestjs/platform-fastify';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import {createDevelopmentConfig} from '../dev/development-config.js';
import {AppModule} from '../src/app.module.js';
import {apiErrorSchema} from '../src/common/api-error.js';
import {Clock} from '../src/common/clock.js';

// Preview mode reads the controllers' metadata without instantiating a provider, so it needs no database.
const rootModule = AppModule.forRoot({config: createDevelopmentConfig(), clock: new Clock()});
const app = await NestFactory.create(rootModule, new FastifyAdapter(), {preview: true, logger: ['error']});
const header = new DocumentBuilder()
    .setTitle('Cloche API')
    .setVersion('1')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .addGlobalResponse({status: 'default', description: 'Error', standardSchema: apiErrorSchema})
    .build();
const document = SwaggerModule.createDocument(app, header);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
