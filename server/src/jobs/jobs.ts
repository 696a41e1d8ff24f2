import {type BeforeApplicationShutdown, Injectable, Logger, type OnApplicationBootstrap} from '@nestjs/common';
import PgBoss from 'pg-boss';
import {Config} from '../config/config.js';
import {Database} from '../database/database.js';

const RETRY_OPTIONS = {retryLimit: 10, retryDelay: 5, retryBackoff: true};
/** How often pg-boss looks for timed-out jobs, such as those of an instance that died. */
const MAINTENANCE_INTERVAL_SECONDS = 10;
const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface JobDefinition<Data> {
    name: string;
    /** Must be idempotent: a job that fails, or whose instance dies, runs again. */
    handle(data: Data): Promise<void>;
    /** In UTC. A scheduled job also runs at every start, to catch up after downtime. */
    cron?: string;
    /** After this time the job counts as failed. The default is 15 minutes. */
    timeoutSeconds?: number;
}

/** Background and scheduled jobs on pg-boss. A feature registers its jobs in `onModuleInit`. */
@Injectable()
export class Jobs implements OnApplicationBootstrap, BeforeApplicationShutdown {
    private readonly logger = new Logger(Jobs.name);
    private readonly definitions = new Map<string, JobDefinition<unknown>>();
    private readonly boss: PgBoss;

    constructor(
        private readonly config: Config,
        private readonly database: Database,
    ) {
        const {DATABASE_URL, RUN_JOBS} = config.env;
        this.boss = new PgBoss({
            connectionString: DATABASE_URL,
            max: 3,
            schedule: RUN_JOBS,
            supervise: RUN_JOBS,
            maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
        });
        this.boss.on('error', error => this.logger.error(error));
    }

    async onApplicationBootstrap(): Promise<void> {
        // Instances that start together would deadlock on the tables that `start` and `createQueue` add.
        await this.database.runInTransaction(async () => {
            await this.database.acquireLocks(['job-queues']);
            await this.boss.start();
            for (const {name, cron, timeoutSeconds = 900} of this.definitions.values()) {
                const policy = cron ? 'short' : 'standard';
                await this.boss.createQueue(name, {name, policy, expireInSeconds: timeoutSeconds, ...RETRY_OPTIONS});
            }
        });
        if (this.config.env.RUN_JOBS) {
            for (const definition of this.definitions.values()) {
                await this.startWorker(definition);
            }
        }
    }

    async beforeApplicationShutdown(): Promise<void> {
        await this.boss.stop({timeout: SHUTDOWN_TIMEOUT_MS});
    }

    registerJob<Data>(definition: JobDefinition<Data>): void {
        this.definitions.set(definition.name, definition);
    }

    /** Inside a transaction, the job exists only if that transaction commits. */
    async enqueueJob(name: string, data: object = {}): Promise<void> {
        const client = this.database.getClient();
        await this.boss.send(name, data, {db: {executeSql: (text, values) => client.query(text, values)}});
    }

    async runJob(name: string, data: unknown = {}): Promise<void> {
        const definition = this.definitions.get(name);
        if (!definition) {
            throw new Error(`job ${name} is not registered`);
        }
        try {
            await definition.handle(data);
        } catch (error) {
            this.logger.error({err: error, jobName: name}, 'job failed');
            throw error;
        }
    }

    private async startWorker({name, cron}: JobDefinition<unknown>): Promise<void> {
        await this.boss.work(name, {pollingIntervalSeconds: 1}, async ([job]) => this.runJob(name, job?.data));
        if (cron) {
            await this.boss.schedule(name, cron);
            await this.enqueueJob(name);
        }
    }
}
