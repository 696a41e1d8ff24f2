import {crc32} from 'node:zlib';
import sharp, {type Sharp} from 'sharp';
import sql from 'sql-template-tag';
import {beforeEach, describe, expect, it} from 'vitest';
import type {ApiClient} from '../support/api-client.js';
import {createQuadrantImage, generateVideo, measureColorError, type Rgb} from '../support/generate-media.js';
import {setUpTestServer} from '../support/test-server.js';
import {
    downloadFile,
    generatePhoto,
    getMediaKey,
    listStoredFiles,
    postDish,
    postPhotoDish,
    uploadContent,
} from '../support/uploads.js';

const JPEG_TOLERANCE = 8;

const server = setUpTestServer();
let api: ApiClient;

beforeEach(async () => {
    api = await server.createClient();
});

async function postImage(image: Sharp) {
    return (await postPhotoDish(api, await image.toBuffer())).body.media;
}

async function measureSize(url: string) {
    const {width, height} = await sharp(await downloadFile(url)).metadata();
    return [width, height];
}

describe('renditions', () => {
    it('are sized for detail, card and thumbnail', async () => {
        const media = await postImage(createQuadrantImage(2400, 1800).jpeg());

        expect(await Promise.all([media.url, media.cardUrl, media.thumbnailUrl].map(measureSize))).toEqual([
            [1600, 1200],
            [960, 720],
            [300, 300],
        ]);
    });

    it('are never enlarged', async () => {
        const media = await postImage(createQuadrantImage(120, 80).jpeg());

        expect(await Promise.all([media.url, media.cardUrl, media.thumbnailUrl].map(measureSize))).toEqual([
            [120, 80],
            [120, 80],
            [80, 80],
        ]);
    });

    // sharp mirrors before it rotates.
    it.each([
        [1, false, 0],
        [2, true, 0],
        [3, false, 180],
        [4, true, 180],
        [5, true, 270],
        [6, false, 270],
        [7, true, 90],
        [8, false, 90],
    ])('are upright for EXIF orientation %i', async (orientation, isMirrored, angle) => {
        const storedPixels = await sharp(await generatePhoto())
            .flop(isMirrored)
            .rotate(angle)
            .png()
            .toBuffer();

        const media = await postImage(sharp(storedPixels).withMetadata({orientation}).jpeg());

        expect(media).toMatchObject({width: 320, height: 180});
        expect(await measureColorError(await downloadFile(media.url))).toBeLessThan(JPEG_TOLERANCE);
    });

    it.each([
        ['WebP', () => createQuadrantImage().webp({lossless: true})],
        ['16-bit PNG', () => createQuadrantImage().toColourspace('rgb16').png()],
        ['Display P3 PNG', () => createQuadrantImage().withIccProfile('p3').png()],
    ])('have the sRGB colors of a %s', async (_name, createImage) => {
        const media = await postImage(createImage());

        expect(await measureColorError(await downloadFile(media.url))).toBeLessThan(JPEG_TOLERANCE);
    });

    it.each([
        ['CMYK', () => createQuadrantImage().withIccProfile('cmyk').toColourspace('cmyk').jpeg()],
        ['grayscale', () => createQuadrantImage().toColourspace('b-w').jpeg()],
    ])('are sRGB for a %s JPEG', async (_name, createImage) => {
        const media = await postImage(createImage());

        expect(await sharp(await downloadFile(media.url)).metadata()).toMatchObject({space: 'srgb', channels: 3});
    });

    it('show transparency as white', async () => {
        const media = await postImage(createQuadrantImage().ensureAlpha(0).png());

        expect(
            await measureColorError(await downloadFile(media.url), Array<Rgb>(4).fill([255, 255, 255])),
        ).toBeLessThan(2);
    });

    it('have no metadata', async () => {
        const exif = {IFD0: {Make: 'KitchenPhone'}, IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1'}};
        const media = await postImage(
            createQuadrantImage().withExif(exif).withXmp('<x>KitchenPhone</x>').withIccProfile('p3').jpeg(),
        );

        for (const url of [media.url, media.cardUrl, media.thumbnailUrl]) {
            const {exif: servedExif, xmp, iptc, icc} = await sharp(await downloadFile(url)).metadata();
            expect([servedExif, xmp, iptc, icc].filter(Boolean)).toEqual([]);
        }
    });

    it('replace the original', async () => {
        const uploadId = await uploadContent(api, await generatePhoto());

        await postDish(api, uploadId);

        expect(await listStoredFiles(server, uploadId)).toEqual([]);
    });
});

describe('perceptual hash', () => {
    async function countDifferentBits(first: Sharp, second: Sharp) {
        const keys = [getMediaKey((await postImage(first)).url), getMediaKey((await postImage(second)).url)];
        const {bitCount} = await server.database.queryRow<{bitCount: number}>(sql`
            SELECT bit_count((min(perceptual_hash) # max(perceptual_hash))::bit(64))::int AS bit_count FROM media WHERE key = ANY (${keys})`);
        return bitCount;
    }

    function createTexture(seed: number, size: number) {
        const pixels = Buffer.from(Array.from({length: 144}, (_, index) => crc32(`${seed}:${index}`) % 251));
        return sharp(pixels, {raw: {width: 12, height: 12, channels: 1}}).resize(size, size);
    }

    it('barely changes when a photo is resized and recompressed', async () => {
        expect(
            await countDifferentBits(createTexture(1, 900).png(), createTexture(1, 300).jpeg({quality: 40})),
        ).toBeLessThanOrEqual(4);
    });

    it('differs widely between different photos', async () => {
        expect(await countDifferentBits(createTexture(1, 900).png(), createTexture(2, 900).png())).toBeGreaterThan(16);
    });
});

describe('refusals', () => {
    it.each([
        ['text', async () => Buffer.from('my recipe')],
        ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
        ['GIF', () => createQuadrantImage().gif().toBuffer()],
        ['HEIF', () => createQuadrantImage().heif({compression: 'av1'}).toBuffer()],
    ])('returns 415 for %s', async (_name, createContent) => {
        expect((await postPhotoDish(api, await createContent())).body).toMatchObject({
            statusCode: 415,
            code: 'media_unsupported',
        });
    });

    it('returns media_corrupt for a truncated JPEG', async () => {
        const photo = await generatePhoto();

        expect((await postPhotoDish(api, photo.subarray(0, -200))).body.code).toBe('media_corrupt');
    });

    it('refuses more than 100 megapixels from the header alone', async () => {
        const png = await createQuadrantImage().png().toBuffer();
        png.writeUInt32BE(10_001, 16);
        png.writeUInt32BE(10_000, 20);
        png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

        expect((await postPhotoDish(api, png)).body.code).toBe('media_too_many_pixels');
    });

    it('gives a repeated request the same refusal', async () => {
        const uploadId = await uploadContent(api, Buffer.from('my recipe'));
        await postDish(api, uploadId);

        expect((await postDish(api, uploadId)).body.code).toBe('media_unsupported');
    });
});

describe('avatars', () => {
    async function setAvatar() {
        const uploadId = await uploadContent(api, await createQuadrantImage(800, 600).jpeg().toBuffer());
        const {body} = await api.patch('/me', {avatarUploadId: uploadId});
        return {uploadId, avatarUrl: body.avatarUrl};
    }

    it('are served as a thumbnail', async () => {
        expect(await measureSize((await setAvatar()).avatarUrl)).toEqual([300, 300]);
    });

    it('stay the same when the request is repeated', async () => {
        const {uploadId, avatarUrl} = await setAvatar();

        expect((await api.patch('/me', {avatarUploadId: uploadId})).body.avatarUrl).toBe(avatarUrl);
    });

    it('are no longer served once removed', async () => {
        const {avatarUrl} = await setAvatar();

        await api.patch('/me', {avatarUploadId: null});

        expect((await fetch(avatarUrl)).status).toBe(404);
    });

    it('cannot share media with a dish', async () => {
        expect((await postDish(api, (await setAvatar()).uploadId)).body.code).toBe('upload_already_used');
    });

    it('cannot be a video', async () => {
        const avatarUploadId = await uploadContent(api, await generateVideo(), 'video');

        expect((await api.patch('/me', {avatarUploadId})).status).toBe(415);
    });
});
