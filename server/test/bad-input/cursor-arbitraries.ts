import fc from 'fast-check';
import {createValueArbitrary, type KnownValues} from './value-arbitraries.js';

const KEY_PARTS = {
    id: {schema: {type: 'string', format: 'uuid'}, example: '00000000-0000-0000-0000-000000000000'},
    instant: {schema: {type: 'string', format: 'date-time'}, example: '2030-05-15T12:00:00Z'},
    text: {schema: {type: 'string'}, example: 'ramen'},
    number: {schema: {type: 'number'}, example: 10},
    tier: {schema: {enum: [0, 1, 2]}, example: 1},
    boolean: {schema: {type: 'boolean'}, example: true},
};

export type CursorShape = (keyof typeof KEY_PARTS)[];

/** OpenAPI declares a cursor as an opaque string, so the sort keys inside are listed here. */
export const CURSOR_SHAPES: CursorShape[] = [
    ['id'],
    ['number'],
    ['instant', 'id'],
    ['number', 'id'],
    ['boolean', 'instant', 'id'],
    ['number', 'instant', 'id'],
    ['tier', 'text', 'id'],
    ['number', 'number', 'number', 'instant', 'id'],
];

function encodeCursor(sortKey: unknown[]) {
    return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

export function createExampleCursor(shape: CursorShape) {
    return encodeCursor(shape.map(part => KEY_PARTS[part].example));
}

export function createCursorArbitrary(shape: CursorShape, known: KnownValues) {
    return fc.tuple(...shape.map(part => createValueArbitrary(KEY_PARTS[part].schema, part, known))).map(encodeCursor);
}
