import fc from 'fast-check';
import sql from 'sql-template-tag';
import {afterAll, describe, expect, it} from 'vitest';
import {LocalOidcProvider} from '../../dev/local-oidc-provider.js';
import {apiErrorSchema} from '../../src/common/api-error.js';
import {getNamedSchema, type Operation, OPERATIONS} from '../support/openapi-document.js';
import {connectSocket} from '../support/socket-client.js';
import {setUpTestServer} from '../support/test-server.js';
import {createFixtures, PROVIDER_ID} from './create-fixtures.js';
import {createCursorArbitrary, createExampleCursor, CURSOR_SHAPES} from './cursor-arbitraries.js';
import {createRequestArbitraries, type GeneratedRequest} from './request-arbitraries.js';
import {
    createCorruptedArbitrary,
    createValueArbitrary,
    type KnownValues,
    malformedValueArbitrary,
} from './value-arbitraries.js';

const RUN_COUNT = Number(process.env.BAD_INPUT_RUN_COUNT ?? 60);
// Requests change the data, so shrinking would replay a failure against a different state.
const PROPERTY_OPTIONS = {seed: Number(process.env.BAD_INPUT_SEED ?? 1), numRuns: RUN_COUNT, endOnFailure: true};
const TEST_OPTIONS = {timeout: RUN_COUNT * 2000};
/** A browser opens these, so their errors may be pages. */
const PAGE_PATH = /^\/(share|delete-account)\b/;

const provider = new LocalOidcProvider();
const server = setUpTestServer(async () => {
    const issuer = await provider.start();
    const settings = {id: PROVIDER_ID, name: 'Local', issuer, clientId: 'client', clientSecret: 'secret'};
    return {OIDC_PROVIDERS: JSON.stringify([settings])};
});

afterAll(() => provider.stop());

async function checkError(error) {
    expect(error.statusCode, error.message).toBeLessThan(500);
    expect(apiErrorSchema.parse(error)).toEqual(error);
    if (error.code === 'rate_limited') {
        await server.database.execute(sql`DELETE FROM rate_limit_windows`);
    }
}

/** Returns the error body, if the response has one. */
async function checkRequest({method, path}: Operation, token: string, {target, headers, body}: GeneratedRequest) {
    const response = await fetch(server.url + target, {
        method,
        headers: {authorization: `Bearer ${token}`, ...headers},
        body,
        redirect: 'manual',
    });
    const text = await response.text();
    expect(response.status, text).toBeLessThan(500);
    const isPage = PAGE_PATH.test(path) && response.headers.get('content-type')?.includes('html');
    if (response.status < 400 || method === 'HEAD' || isPage) {
        return undefined;
    }
    const error = JSON.parse(text);
    expect(error.statusCode).toBe(response.status);
    await checkError(error);
    return error;
}

/** Finds the sort key that the operation accepts, and generates forged cursors of that shape. */
async function findCursorArbitrary(operation: Operation, token: string, known: KnownValues) {
    if (!operation.parameters.some(({name}) => name === 'cursor')) {
        return undefined;
    }
    const path = operation.path.replace(/{\w+}/g, known.idsByTable.users[0]);
    for (const shape of CURSOR_SHAPES) {
        const target = `${path}?cursor=${createExampleCursor(shape)}`;
        const error = await checkRequest(operation, token, {target, headers: {}});
        if (!error?.details?.fields?.cursor) {
            return createCursorArbitrary(shape, known);
        }
    }
    throw new Error(`CURSOR_SHAPES lacks the sort key of ${operation.path}`);
}

describe('generated input gets no 5xx, and every error has the shape of ApiError', TEST_OPTIONS, () => {
    it.for(OPERATIONS.map(operation => [operation.method, operation.path, operation] as const))(
        '%s %s',
        async ([, , operation]) => {
            const {admin, known} = await createFixtures(server);
            const cursor = await findCursorArbitrary(operation, admin.token, known);
            const {wellFormed, malformed} = createRequestArbitraries(operation, known, cursor);
            const numRuns = operation.parameters.length > 0 || operation.body ? RUN_COUNT : 10;
            const errorCodes = new Set();

            for (const requests of [wellFormed, malformed]) {
                const property = fc.asyncProperty(requests, async request => {
                    errorCodes.add((await checkRequest(operation, admin.token, request))?.code);
                });
                await fc.assert(property, {...PROPERTY_OPTIONS, numRuns});
            }

            // The operation would be untested if validation refused every request. /ws refuses all plain HTTP.
            errorCodes.delete('invalid_request');
            expect(errorCodes.size > 0 || operation.path === '/ws').toBe(true);
        },
    );

    it('socket frames', async () => {
        const {admin, known} = await createFixtures(server);
        const client = await connectSocket(server, admin);
        const schema = getNamedSchema('ClientFrame');
        const wellFormed = createValueArbitrary(schema, 'frame', known);
        const corrupted = createCorruptedArbitrary(wellFormed, Object.keys(schema.properties));
        const frames = fc.oneof(
            ...[wellFormed, corrupted, malformedValueArbitrary].map(values =>
                values.map(value => JSON.stringify(value)),
            ),
            fc.oneof(fc.string(), fc.uint8Array()),
        );
        const getAnswers = () => client.frames.filter(({type}) => type === 'ack' || type === 'error');

        const property = fc.asyncProperty(frames, async frame => {
            const answerCount = getAnswers().length;
            client.socket.send(frame);
            await expect.poll(() => getAnswers().length, {interval: 2}).toBe(answerCount + 1);
            const {error} = getAnswers().at(-1);
            if (error) {
                await checkError(error);
            }
        });
        await fc.assert(property, {...PROPERTY_OPTIONS, numRuns: RUN_COUNT * 5});

        expect(client.getFrames('ack')).not.toEqual([]);
    });
});
