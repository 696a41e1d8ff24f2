import fc from 'fast-check';
import {type Operation, resolveSchema} from '../support/openapi-document.js';
import {
    createCorruptedArbitrary,
    createValueArbitrary,
    type KnownValues,
    malformedValueArbitrary,
} from './value-arbitraries.js';

export interface GeneratedRequest {
    /** The path and the query string. */
    target: string;
    headers: Record<string, string>;
    body?: string | Uint8Array;
}

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';
const BINARY_TYPE = 'application/octet-stream';
const MALFORMED_SUFFIXES = [
    '%',
    '%zz',
    '%00',
    '%ED%A0%80',
    '%C0%AF',
    '?limit=1&limit=2',
    '?cursor[]=1',
    '?__proto__=1',
];
const MALFORMED_BODIES = ['', '{', '{"__proto__":{}}', '1e999', '\ufeff{}', '['.repeat(20_000) + ']'.repeat(20_000)];
const MALFORMED_HEADERS: Record<string, string>[] = [
    {authorization: 'Bearer a.b.c'},
    {range: 'bytes=99999999999999999999-'},
    {range: 'bytes=5-1,-0'},
    {'if-none-match': '"'},
    {'x-forwarded-for': 'unknown, ,'},
];

function formatValue(value: unknown) {
    return (typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed();
}

function formatForm(values: object) {
    const entries = Object.entries(values).filter(([, value]) => value !== undefined);
    return new URLSearchParams(entries.map(([name, value]) => [name, formatValue(value)])).toString();
}

function createRequest({path, parameters, body}: Operation, values: object, bodyValue: any): GeneratedRequest {
    const queryNames = parameters.filter(parameter => parameter.in === 'query').map(({name}) => name);
    const query = formatForm(Object.fromEntries(queryNames.map(name => [name, values[name]])));
    const filledPath = path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(formatValue(values[name])));
    const target = query ? `${filledPath}?${query}` : filledPath;
    if (!body) {
        return {target, headers: {}};
    }
    const encodeBody = {[JSON_TYPE]: JSON.stringify, [FORM_TYPE]: formatForm, [BINARY_TYPE]: bytes => bytes};
    return {target, headers: {'content-type': body.contentType}, body: encodeBody[body.contentType](bodyValue)};
}

/** `cursor` generates that parameter, for an operation that has it. */
export function createRequestArbitraries(operation: Operation, known: KnownValues, cursor?: fc.Arbitrary<string>) {
    const {method, path, parameters, body} = operation;
    const parameterEntries = parameters.map(({name, schema}) => {
        const precedingSegment = path.match(`([\\w-]+)/\\{${name}\\}`)?.[1];
        const value = createValueArbitrary(schema, precedingSegment ?? name, known);
        return [name, name === 'cursor' && cursor ? cursor : value];
    });
    const requiredKeys = parameters.filter(({required}) => required).map(({name}) => name);
    const values = fc.record(Object.fromEntries(parameterEntries), {requiredKeys});
    const hasStructuredBody = body && body.contentType !== BINARY_TYPE;
    const bodyValue = hasStructuredBody ? createValueArbitrary(body.schema, 'body', known) : fc.uint8Array();
    const combineParts = (valuesArbitrary: fc.Arbitrary<object>, bodyArbitrary: fc.Arbitrary<unknown>) =>
        fc.tuple(valuesArbitrary, bodyArbitrary).map(parts => createRequest(operation, ...parts));

    const wellFormed = combineParts(values, bodyValue);
    const malformedVariants: fc.Arbitrary<GeneratedRequest>[] = [
        fc
            .tuple(wellFormed, fc.constantFrom(...MALFORMED_SUFFIXES))
            .map(([request, suffix]) => ({...request, target: request.target + suffix})),
        fc
            .tuple(wellFormed, fc.constantFrom(...MALFORMED_HEADERS))
            .map(([request, headers]) => ({...request, headers: {...request.headers, ...headers}})),
    ];
    if (parameters.length > 0) {
        const names = parameters.map(({name}) => name);
        malformedVariants.push(combineParts(createCorruptedArbitrary(values, names), bodyValue));
    }
    if (hasStructuredBody) {
        const schema = resolveSchema(body.schema);
        const fieldNames = (schema.oneOf ?? [schema]).flatMap(({properties = {}}) => Object.keys(properties));
        malformedVariants.push(
            combineParts(values, createCorruptedArbitrary(bodyValue, [...fieldNames, 'unknownField'])),
        );
    }
    if (method !== 'GET' && method !== 'HEAD') {
        const rawBody = fc.oneof(
            fc.constantFrom(...MALFORMED_BODIES),
            fc.uint8Array(),
            malformedValueArbitrary.map(value => JSON.stringify(value)),
        );
        const contentType = fc.constantFrom(JSON_TYPE, JSON_TYPE, FORM_TYPE, BINARY_TYPE, 'text/plain', ';');
        malformedVariants.push(
            fc
                .tuple(wellFormed, rawBody, contentType)
                .map(([{target}, content, type]) => ({target, headers: {'content-type': type}, body: content})),
        );
    }
    return {wellFormed, malformed: fc.oneof(...malformedVariants)};
}
