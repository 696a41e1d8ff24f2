import {fileURLToPath} from 'node:url';
import {Config} from '../src/config/config.js';

export const DEVELOPMENT_DATABASE_URL =
    process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/cloche_dev';

export function createDevelopmentConfig(variables: Record<string, string | undefined> = {}): Config {
    return new Config({
        DATABASE_URL: DEVELOPMENT_DATABASE_URL,
        HOST: '127.0.0.1',
        PORT: '3000',
        PUBLIC_URL: `http://localhost:${variables.PORT ?? 3000}`,
        JWT_SECRET: 'development-secret-not-for-production',
        SMTP_URL: 'smtp://127.0.0.1:2525',
        MAIL_FROM: 'Cloche <hello@cloche.test>',
        SUPPORT_EMAIL: 'support@cloche.test',
        MEDIA_DIRECTORY: fileURLToPath(new URL('../.data/media', import.meta.url)),
        LOG_LEVEL: 'warn',
        ...variables,
    });
}
