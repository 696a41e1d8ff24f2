import {readFileSync} from 'node:fs';

export type Schema = Record<string, any>;

export interface Operation {
    method: string;
    path: string;
    parameters: {name: string; in: string; required?: boolean; schema: Schema}[];
    body?: {contentType: string; schema: Schema};
}

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export const OPERATIONS: Operation[] = Object.entries<Schema>(document.paths).flatMap(([path, pathItem]) =>
    Object.entries<Schema>(pathItem).map(([method, {parameters = [], requestBody}]) => {
        const [content] = Object.entries<Schema>(requestBody?.content ?? {});
        const body = content && {contentType: content[0], schema: content[1].schema};
        return {method: method.toUpperCase(), path, parameters, body};
    }),
);

export function getNamedSchema(name: string): Schema {
    return document.components.schemas[name];
}

/** Replaces a reference, also one that is wrapped in `allOf`, with its target. */
export function resolveSchema({$ref, allOf, ...schema}: Schema): Schema {
    if ($ref) {
        return resolveSchema(getNamedSchema($ref.split('/').at(-1)));
    }
    return Object.assign(schema, ...(allOf ?? []).map(resolveSchema));
}
