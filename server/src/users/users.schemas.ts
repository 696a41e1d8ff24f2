import {z} from 'zod';
import {createTextSchema, idSchema} from '../common/schemas.js';
import {regionSchema} from '../locations/locations.schemas.js';
import {displayNameSchema} from './display-name.js';
import {USER_ROLES, USER_STATUSES} from './user.entity.js';

export const meSchema = z
    .object({
        id: z.string(),
        email: z.string(),
        displayName: z.string().nullable().describe('Null until profile setup'),
        bio: z.string(),
        avatarUrl: z.string().nullable(),
        cityId: z.int().nullable(),
        cityName: z.string().nullable(),
        region: regionSchema.nullable(),
        role: z.enum(USER_ROLES),
        status: z.enum(USER_STATUSES),
        suspensionReason: z.string().nullable(),
        isProfileHidden: z.boolean(),
        cacheVersion: z.int().describe('When it changes, the client discards its cached responses'),
    })
    .meta({id: 'Me'});
export type Me = z.input<typeof meSchema>;

export const profileChangesSchema = z
    .object({
        displayName: displayNameSchema,
        bio: createTextSchema({maxLength: 160, isMultiline: true}),
        cityId: z.int32().nullable().describe('GeoNames id, or null for no location'),
        avatarUploadId: idSchema.nullable().describe('A finished photo upload, or null for no avatar'),
    })
    .partial();
export type ProfileChanges = z.output<typeof profileChangesSchema>;
