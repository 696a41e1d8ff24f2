import {z} from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

function isSecureIssuer(issuer: string): boolean {
    const {protocol, hostname} = new URL(issuer);
    return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}

/** Apple issues no static secret: the client signs a short-lived one with this key. */
const signingKeySchema = z.object({teamId: z.string(), keyId: z.string(), privateKey: z.string()});

const oidcProviderSchema = z.object({
    id: z.string().regex(/^[a-z0-9-]+$/),
    name: z.string().min(1),
    issuer: z.url({protocol: /^https?$/, abort: true}).refine(isSecureIssuer, 'must use https'),
    clientId: z.string().min(1),
    clientSecret: z.union([z.string().min(1), signingKeySchema]),
    responseMode: z.enum(['query', 'form_post']).default('query'),
});
export type OidcProvider = z.output<typeof oidcProviderSchema>;

export const oidcProvidersJsonSchema = z
    .string()
    .transform((json, context): unknown => {
        try {
            return JSON.parse(json);
        } catch {
            context.addIssue('must be a JSON array');
            return z.NEVER;
        }
    })
    .pipe(z.array(oidcProviderSchema));
