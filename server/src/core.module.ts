import {type DynamicModule, Module} from '@nestjs/common';
import {LoggerModule} from 'nestjs-pino';
import type {SerializedRequest, SerializedResponse} from 'pino';
import {Clock} from './common/clock.js';
import {DomainEvents} from './common/domain-events.js';
import {Config} from './config/config.js';
import {Database} from './database/database.js';
import {HealthController} from './health/health.controller.js';
import {Jobs} from './jobs/jobs.js';
import {MediaUrls} from './media/media-urls.js';
import {RateLimiter} from './rate-limits/rate-limiter.js';
import {RateLimitsRepository} from './rate-limits/rate-limits.repository.js';
import {SummaryPresenter} from './summaries/summary-presenter.js';

export interface AppDependencies {
    config: Config;
    clock: Clock;
}

// Headers and query strings carry tokens and authorization codes, so neither is logged.
const LOG_SERIALIZERS = {
    req: ({id, method, url}: SerializedRequest) => ({id, method, path: url.split('?')[0]}),
    res: ({statusCode}: SerializedResponse) => ({statusCode}),
};

/** The providers that every feature may inject without importing a module. */
@Module({})
export class CoreModule {
    static forRoot({config, clock}: AppDependencies): DynamicModule {
        const providers = [
            {provide: Config, useValue: config},
            {provide: Clock, useValue: clock},
            Database,
            DomainEvents,
            Jobs,
            RateLimiter,
            RateLimitsRepository,
            MediaUrls,
            SummaryPresenter,
        ];
        return {
            module: CoreModule,
            global: true,
            imports: [LoggerModule.forRoot({pinoHttp: {level: config.env.LOG_LEVEL, serializers: LOG_SERIALIZERS}})],
            controllers: [HealthController],
            providers,
            exports: providers,
        };
    }
}
