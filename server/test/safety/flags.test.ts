import fc from 'fast-check';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {findAbusiveTerms} from '../../src/moderation/flags/abusive-terms.js';
import {listNeighborSegments, MAX_HAMMING_DISTANCE} from '../../src/moderation/flags/hash-segments.js';
import {addReports, createModerator, listOpenCases, resolveFirstCase} from '../support/moderation.js';
import {setUpTestServer} from '../support/test-server.js';
import {postPhotoDish} from '../support/uploads.js';

const server = setUpTestServer();

/** A smooth random pattern, which differs for each seed. */
function generatePattern(seed: number) {
    const [pixels] = fc.sample(fc.noBias(fc.uint8Array({minLength: 256, maxLength: 256})), {seed, numRuns: 1});
    return sharp(pixels, {raw: {width: 16, height: 16, channels: 1}})
        .resize(640, 640)
        .jpeg()
        .toBuffer();
}

async function listFlaggedCases() {
    await server.runQueuedJobs();
    return listOpenCases(await createModerator(server));
}

describe('findAbusiveTerms', () => {
    it.each([
        'Shiitake risotto',
        'shitake broth',
        'Cock-a-leekie soup',
        'cock a leekie',
        'Spotted Dick',
        'Prawn cocktail with cockles',
        'Cumin and cucumber raita',
        'Pissaladière',
        'Prick the pastry with a fork',
        'Mole negro with frijoles negros',
        'Chicken breast, pork butt and sea bass',
        'Grapes, rapeseed oil and assorted molasses',
        'Scatter with shishito peppers and titbits',
        'Assemble the cassoulet in a casserole',
    ])('finds nothing in "%s"', text => {
        expect(findAbusiveTerms(text)).toEqual([]);
    });

    it.each(['Shit on a plate', 'sh1t', 'SHIIIIT', 'sh\u200bit', 'shït', 'Shiitake tastes like shit'])(
        'finds the term in "%s"',
        text => {
            expect(findAbusiveTerms(text)).toEqual(['shit']);
        },
    );
});

describe('the abusive text flag', () => {
    it.each(['title', 'story'])('queues a dish for its %s', async field => {
        await postPhotoDish(await server.createClient(), undefined, {[field]: 'Shit on a plate'});

        expect(await listFlaggedCases()).toMatchObject([
            {reportCount: 0, notes: [{reason: 'abusive_text', text: 'shit'}]},
        ]);
    });

    it('queues a dish whose story was edited', async () => {
        const api = await server.createClient();
        const {body: dish} = await postPhotoDish(api);

        await api.patch(`/dishes/${dish.id}`, {story: 'Shit on a plate'});

        expect(await listFlaggedCases()).toHaveLength(1);
    });

    it.each(['ingredients', 'method'])('queues a dish for the %s of its recipe', async field => {
        const recipe = {ingredients: '', method: '', [field]: 'Shit on a plate'};

        await postPhotoDish(await server.createClient(), undefined, {recipe});

        expect(await listFlaggedCases()).toHaveLength(1);
    });

    it('shows an edited recipe after the story', async () => {
        const api = await server.createClient();
        const {body: dish} = await postPhotoDish(api, undefined, {story: 'For Sundays.'});

        await api.patch(`/dishes/${dish.id}`, {recipe: {ingredients: '2 eggs', method: 'Shit on a plate'}});

        expect(await listFlaggedCases()).toMatchObject([{target: {text: 'For Sundays.\n\n2 eggs\nShit on a plate'}}]);
    });

    it.each(['displayName', 'bio'])('queues a member for their %s', async field => {
        await (await server.createClient()).patch('/me', {[field]: 'shit_cook'});

        expect(await listFlaggedCases()).toMatchObject([{target: {type: 'user'}}]);
    });

    it('does not return after Dismiss while the terms stay the same', async () => {
        const api = await server.createClient();
        await api.patch('/me', {bio: 'Shit happens'});
        await resolveFirstCase(await createModerator(server), 'dismiss');

        await api.patch('/me', {displayName: 'new_name'});

        expect(await listFlaggedCases()).toEqual([]);
    });

    it('does not count toward auto-hide', async () => {
        const api = await server.createClient();
        const {body: dish} = await postPhotoDish(api, undefined, {title: 'Shit on a plate'});

        await addReports(server, 'dish', dish.id, 2);

        expect((await api.get(`/dishes/${dish.id}`)).body.status).toBe('live');
    });
});

describe('the duplicate photo flag', () => {
    it("queues a resized copy of another chef's photo beside the original, and leaves it live", async () => {
        const photo = await generatePattern(1);
        const {body: original} = await postPhotoDish(await server.createClient(), photo);
        const api = await server.createClient();

        const {body: copy} = await postPhotoDish(api, await sharp(photo).resize(400).jpeg({quality: 50}).toBuffer());

        expect(await listFlaggedCases()).toMatchObject([
            {target: {dish: {id: copy.id}}, matchedDish: {id: original.id}},
        ]);
        expect((await api.get(`/dishes/${copy.id}`)).body.status).toBe('live');
    });

    it("ignores a chef's own earlier photo", async () => {
        const api = await server.createClient();
        await postPhotoDish(api, await generatePattern(1));

        await postPhotoDish(api, await generatePattern(1));

        expect(await listFlaggedCases()).toEqual([]);
    });

    it('ignores a different photo', async () => {
        await postPhotoDish(await server.createClient(), await generatePattern(1));

        await postPhotoDish(await server.createClient(), await generatePattern(2));

        expect(await listFlaggedCases()).toEqual([]);
    });

    it('probes an indexed segment of every hash within the maximum distance', async () => {
        const hashes = fc.bigInt({min: -(2n ** 63n), max: 2n ** 63n - 1n});
        const bitIndexes = fc.uniqueArray(fc.nat(63), {maxLength: MAX_HAMMING_DISTANCE});

        await fc.assert(
            fc.asyncProperty(hashes, bitIndexes, async (hash, indexes) => {
                const similarHash = BigInt.asIntN(
                    64,
                    indexes.reduce((value, index) => value ^ (1n << BigInt(index)), hash),
                );

                const row = await server.database.queryRow(sql`
                    SELECT get_hash_segments(${String(similarHash)}) && ${listNeighborSegments(hash)}::int[] AS is_probed`);

                expect(row).toEqual({isProbed: true});
            }),
            {seed: 1},
        );
    });
});
