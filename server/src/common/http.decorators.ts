import {applyDecorators, HttpCode, Param, SerializeOptions} from '@nestjs/common';
import {ApiResponse} from '@nestjs/swagger';
import type {z} from 'zod';
import {idSchema} from './schemas.js';

export const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded';

/** Sets the status, documents `schema` in OpenAPI, and removes every field that `schema` lacks from the response. */
export function RespondWith(schema: z.ZodType, status = 200): MethodDecorator {
    return applyDecorators(HttpCode(status), SerializeOptions({schema}), ApiResponse({status, standardSchema: schema}));
}

export function RespondEmpty(status = 204): MethodDecorator {
    return applyDecorators(HttpCode(status), ApiResponse({status}));
}

export function IdParam(name = 'id'): ParameterDecorator {
    return Param(name, {schema: idSchema});
}
