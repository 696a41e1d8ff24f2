import {z} from 'zod';
import {oidcProvidersJsonSchema} from './oidc-provider.schemas.js';

const environmentSchema = z.object({
    DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
    PORT: z.coerce.number().int().min(0).max(65_535),
    PUBLIC_URL: z.url({protocol: /^https?$/}).transform(url => url.replace(/\/+$/, '')),
    JWT_SECRET: z.string().min(32),
    SMTP_URL: z.url({protocol: /^smtps?$/}),
    MAIL_FROM: z.string().includes('@'),
    SUPPORT_EMAIL: z.email(),
    MEDIA_DIRECTORY: z.string(),
    ADDRESS_HASH_SECRET: z.string().min(32).optional(),
    HOST: z.string().default('0.0.0.0'),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    TRUSTED_PROXIES: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ENDPOINT: z.url({protocol: /^https?$/}).optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    RUN_JOBS: z.stringbool().default(true),
    OIDC_PROVIDERS: oidcProvidersJsonSchema.default([]),
    APP_REDIRECT_URIS: z
        .string()
        .transform(list => list.split(',').map(uri => uri.trim()))
        .default(['app.cloche://oauth']),
    MINIMUM_SUGGESTED_VERSION: z
        .string()
        .regex(/^\d+\.\d+\.\d+$/)
        .optional(),
    IOS_STORE_URL: z.url({protocol: /^https$/}).optional(),
    ANDROID_STORE_URL: z.url({protocol: /^https$/}).optional(),
});

/** The validated environment. The class is the injection token. */
export class Config {
    readonly env: Readonly<z.output<typeof environmentSchema>>;

    constructor(variables: Record<string, string | undefined>) {
        const nonEmptyVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
        const result = environmentSchema.safeParse(nonEmptyVariables);
        if (!result.success) {
            throw new Error(`invalid environment variables:\n${z.prettifyError(result.error)}`);
        }
        this.env = result.data;
    }
}
