import {StandardSchemaValidationPipe} from '@nestjs/common';
import type {z} from 'zod';
import {ApiException, type FieldError} from './api-error.js';

const FIELD_ERROR_BY_ISSUE_CODE: Partial<Record<string, FieldError>> = {too_small: 'too_short', too_big: 'too_long'};
const MAX_REPORTED_ISSUE_COUNT = 20;

export function createValidationException(allIssues: readonly z.core.$ZodIssue[]): ApiException {
    const issues = allIssues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    const fields = Object.fromEntries(
        issues
            .filter(issue => issue.path.length > 0)
            .map(issue => [String(issue.path[0]), FIELD_ERROR_BY_ISSUE_CODE[issue.code] ?? 'invalid']),
    );
    const message = issues.map(issue => `${issue.path.join('.') || 'value'}: ${issue.message}`).join('; ');
    return new ApiException('invalid_request', message, {fields});
}

export function createValidationPipe(): StandardSchemaValidationPipe {
    return new StandardSchemaValidationPipe({
        exceptionFactory: issues => createValidationException(issues as z.core.$ZodIssue[]),
    });
}
