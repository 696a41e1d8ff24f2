import {z} from 'zod';

export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .check(z.email({pattern: z.regexes.html5Email}));

export const emailCodeRequestSchema = z.object({email: emailSchema});
export type EmailCodeRequest = z.output<typeof emailCodeRequestSchema>;

export const emailCredentialsSchema = z.object({
    email: emailSchema,
    code: z
        .string()
        .overwrite(code => code.normalize('NFKC').replace(/[\s\p{Default_Ignorable_Code_Point}]/gu, ''))
        .regex(/^\d{6}$/),
});
export type EmailCredentials = z.output<typeof emailCredentialsSchema>;

export const sessionTokenSchema = z.object({token: z.string()}).meta({id: 'SessionToken'});
export type SessionToken = z.input<typeof sessionTokenSchema>;
