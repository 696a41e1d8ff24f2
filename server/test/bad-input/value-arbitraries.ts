import fc from 'fast-check';
import {resolveSchema, type Schema} from '../support/openapi-document.js';

/** Values that exist in the database, so that a request passes the lookups and reaches the SQL behind them. */
export interface KnownValues {
    idsByTable: Record<string, string[]>;
    valuesByName: Record<string, unknown[]>;
}

const EXTREME_TEXTS = [
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'ab\udfffcd',
    '\uffff',
    '\u200b\u200b\u200b',
    '\u202eabc',
    '\r\n\r\n',
    'İİİ',
    '%',
    '___',
    '\\',
    'abc\\',
    '\\u0000',
    "'; --",
    '"{,}"',
    'a & | ! :*',
    '$1',
    '<b>',
    '../..',
    '__proto__',
    'NULL',
    'NaN',
    '\u0301\u0301\u0301',
    `e${'\u0301'.repeat(900)}`,
    '\ufdfa'.repeat(20),
    'a'.repeat(5000),
];
const EXTREME_NUMBERS = [
    0,
    -1,
    1,
    0.5,
    2 ** 15,
    1e9,
    2 ** 31 - 1,
    2 ** 31,
    -(2 ** 31),
    2 ** 53 - 1,
    1e19,
    1e308,
    -1e308,
    5e-324,
];
const PLAIN_INSTANTS = ['2030-05-15T12:00:00Z', '2030-05-16T12:00:00Z', '2030-05-30T12:00:00Z', '2030-07-01T00:00:00Z'];
const EXTREME_INSTANTS = [
    '0000-01-01T00:00:00+23:59',
    '1970-01-01T00:00:00Z',
    '2000-01-01T00:00:00Z',
    '2030-05-15T12:00:00.999999999999-23:59',
    '2999-12-31T23:59:59.999Z',
    '9999-12-31T23:59:59-23:59',
];
const EXTREME_IDS = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'];
/** The tables of the id fields that are not named after their table. */
const TABLES_BY_FIELD_NAME = {
    peerId: ['users'],
    recipientId: ['users'],
    avatarUploadId: ['uploads'],
    targetId: ['users', 'dishes', 'messages', 'matchups'],
    blocks: ['users'],
    nearby: ['matchups'],
    pool: ['competitions'],
};

/** Mostly `usual`, because one invalid field keeps the other fields of a request from reaching the SQL. */
function preferUsual(usual: fc.Arbitrary<unknown>, ...others: fc.Arbitrary<unknown>[]) {
    return fc.oneof({arbitrary: usual, weight: 2}, fc.oneof(...others));
}

const extremeTextArbitrary = fc.oneof(
    {arbitrary: fc.constantFrom(...EXTREME_TEXTS), weight: 3},
    fc.string({unit: 'binary'}),
);

/** Any JSON value, whatever the schema says. */
export const malformedValueArbitrary = fc.oneof(
    extremeTextArbitrary,
    fc.constantFrom<unknown>(...EXTREME_NUMBERS, ...EXTREME_INSTANTS, null, true, [], [null], {}, {toString: null}),
    fc.jsonValue({maxDepth: 2}),
);

/** `name` is the field, or the path segment before a path parameter. */
function createIdArbitrary(name: string, {idsByTable}: KnownValues) {
    const stem = name.replace(/y?Ids?$/, '');
    const tables = TABLES_BY_FIELD_NAME[name] ?? Object.keys(idsByTable).filter(table => table.includes(stem));
    const matchingIds = tables.flatMap(table => idsByTable[table] ?? []);
    const anyId = fc.constantFrom(...Object.values(idsByTable).flat());
    const usualId = matchingIds.length > 0 ? fc.constantFrom(...matchingIds) : fc.oneof(anyId, fc.uuid());
    return preferUsual(usualId, anyId, fc.uuid(), fc.constantFrom(...EXTREME_IDS));
}

function createStringArbitrary({format, pattern, description}: Schema, name: string, known: KnownValues) {
    switch (format) {
        case 'uuid':
            return createIdArbitrary(name, known);
        case 'date-time':
            return preferUsual(fc.constantFrom(...PLAIN_INSTANTS), fc.constantFrom(...EXTREME_INSTANTS));
        case 'email':
            return preferUsual(fc.constant('ana@example.com'), fc.emailAddress({size: 'medium'}));
    }
    if (pattern) {
        return fc.stringMatching(new RegExp(pattern));
    }
    // The longest valid texts in bytes, of which the first cannot be compressed to fit an index row.
    const maxLength = Math.min(Number(description?.match(/(\d+) graphemes/)?.[1] ?? 20), 200);
    const graphemeArbitrary = fc.stringMatching(/^[\u4e00-\u9fa5][\u0300-\u036f]{18}$/);
    return fc.oneof(
        {arbitrary: fc.constantFrom('Ramen', 'Miso soup', 'Crème brûlée'), weight: 7},
        // PostgreSQL refuses NUL in text, and a lone surrogate in JSON.
        {arbitrary: fc.constantFrom('Ramen\0soup', 'Ramen\ud800soup'), weight: 4},
        {arbitrary: extremeTextArbitrary, weight: 3},
        fc.string({unit: graphemeArbitrary, minLength: maxLength, maxLength}),
        fc.constantFrom('\ufdfa'.repeat(maxLength), '👨‍👩‍👧‍👦'.repeat(maxLength)),
    );
}

function createNumberArbitrary({type, minimum = -Infinity, maximum = Infinity}: Schema) {
    const isValid = (value: number) =>
        Number.isFinite(value) && value >= minimum && value <= maximum && (type !== 'integer' || value % 1 === 0);
    const usualNumbers = [0, 1, 2, 10, 50, 1500, minimum].filter(isValid);
    const extremeNumbers = [...EXTREME_NUMBERS, minimum, maximum].filter(isValid);
    return fc.oneof(fc.constantFrom(...usualNumbers), fc.constantFrom(...extremeNumbers));
}

function createTypedArbitrary(schema: Schema, name: string, known: KnownValues): fc.Arbitrary<unknown> {
    const variants = schema.anyOf ?? schema.oneOf;
    if (variants) {
        return fc.oneof(...variants.map(variant => createValueArbitrary(variant, name, known)));
    }
    if (schema.enum) {
        return fc.constantFrom(...schema.enum);
    }
    switch (schema.type) {
        case 'string':
            return createStringArbitrary(schema, name, known);
        case 'integer':
        case 'number':
            return createNumberArbitrary(schema);
        case 'boolean':
            return fc.boolean();
        case 'array':
            return fc.array(createValueArbitrary(schema.items, name, known), {
                minLength: schema.minItems ?? 0,
                maxLength: Math.min(schema.maxItems ?? 3, 3),
            });
        case 'object': {
            const fields = Object.entries<Schema>(schema.properties ?? {});
            return fc.record(
                Object.fromEntries(fields.map(([key, field]) => [key, createValueArbitrary(field, key, known)])),
                {requiredKeys: schema.required ?? []},
            );
        }
        default:
            throw new Error(`no arbitrary for the schema of ${name}: ${JSON.stringify(schema)}`);
    }
}

/** Values of the type that `reference` declares, many of them at or beyond its limits. */
export function createValueArbitrary(reference: Schema, name: string, known: KnownValues): fc.Arbitrary<unknown> {
    const schema = resolveSchema(reference);
    const typedValue = createTypedArbitrary(schema, name, known);
    const knownValues = known.valuesByName[name];
    const value = knownValues ? preferUsual(fc.constantFrom(...knownValues), typedValue) : typedValue;
    return schema.nullable ? fc.option(value) : value;
}

/** Replaces one field of a generated object with a value of any type, or removes it. */
export function createCorruptedArbitrary(objectArbitrary: fc.Arbitrary<any>, keys: string[]) {
    return fc
        .tuple(objectArbitrary, fc.constantFrom(...keys), fc.option(malformedValueArbitrary, {nil: undefined}))
        .map(([object, key, value]) => ({...object, [key]: value}));
}
