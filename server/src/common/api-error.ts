import {z} from 'zod';
import {type ErrorCode, STATUS_BY_ERROR_CODE} from './error-codes.js';

const fieldErrorSchema = z.enum(['too_short', 'too_long', 'invalid']).meta({id: 'FieldError'});
export type FieldError = z.infer<typeof fieldErrorSchema>;

export const errorCodeSchema = z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({id: 'ErrorCode'});

export const apiErrorSchema = z
    .object({
        statusCode: z.int(),
        code: errorCodeSchema,
        message: z.string(),
        details: z
            .object({
                fields: z.record(z.string(), fieldErrorSchema).optional(),
                reason: z.string().optional(),
                retryAfterSeconds: z.int().optional(),
                isAccountDeleted: z.boolean().optional(),
            })
            .optional(),
    })
    .meta({id: 'ApiError'});
export type ApiError = z.infer<typeof apiErrorSchema>;

export class ApiException extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly details?: ApiError['details'],
        readonly headers: Record<string, string> = {},
    ) {
        super(message);
    }

    toApiError(): ApiError {
        const {code, message, details} = this;
        return {statusCode: STATUS_BY_ERROR_CODE[code], code, message, details};
    }
}

/** Also for a subject that the viewer may not see, so that the response does not reveal that it exists. */
export function createNotFoundException(subjectName: string, id: string, code: ErrorCode = 'not_found'): ApiException {
    return new ApiException(code, `${subjectName} ${id} does not exist`);
}
