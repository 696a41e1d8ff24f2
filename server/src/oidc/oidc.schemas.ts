import {z} from 'zod';

const printableSchema = z.string().regex(/^[\x20-\x7e]{1,2000}$/);

export const signInProvidersSchema = z.object({
    items: z.array(
        z.object({id: z.string(), name: z.string(), authorizationUrl: z.string()}).meta({id: 'SignInProvider'}),
    ),
});
export type SignInProviders = z.input<typeof signInProvidersSchema>;

export const providerIdSchema = z.string();

export const authorizationQuerySchema = z.object({
    redirect_uri: printableSchema,
    state: printableSchema,
    code_challenge: z.string().regex(/^[\w-]{43}$/),
    code_challenge_method: z.literal('S256'),
});
export type AuthorizationQuery = z.output<typeof authorizationQuerySchema>;

export const callbackParametersSchema = z.object({
    state: printableSchema,
    code: printableSchema.optional(),
    iss: printableSchema.optional(),
    error: printableSchema.optional(),
});
export type CallbackParameters = z.output<typeof callbackParametersSchema>;

export const grantExchangeSchema = z.object({code: printableSchema, codeVerifier: printableSchema});
export type GrantExchange = z.output<typeof grantExchangeSchema>;
