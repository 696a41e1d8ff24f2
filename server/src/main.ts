import {Logger} from '@nestjs/common';
import {Clock} from './common/clock.js';
import {Config} from './config/config.js';
import {createApp} from './create-app.js';
import {isConnectionError} from './database/connection-errors.js';
import {assertDatabaseMigrated} from './database/migrate-database.js';
import {assertVideoToolsInstalled} from './media/processing/run-media-tool.js';

// pg-boss does not await the query that records a job's result. If that query fails, the job times out and runs again.
process.on('unhandledRejection', error => {
    if (!isConnectionError(error)) {
        throw error;
    }
    new Logger('Process').error(error);
});

try {
    const config = new Config(process.env);
    await assertVideoToolsInstalled();
    await assertDatabaseMigrated(config.env.DATABASE_URL);
    const app = await createApp({config, clock: new Clock()});
    app.enableShutdownHooks();
    await app.listen(config.env.PORT, config.env.HOST);
} catch (error) {
    console.error(`Cannot start the server: ${(error as Error).message}`);
    process.exit(1);
}
