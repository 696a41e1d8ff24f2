import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {assertVideoToolsInstalled} from '../../src/media/processing/run-media-tool.js';
import {MediaStorage} from '../../src/media/storage/media-storage.js';
import {getChunkKey} from '../../src/media/storage/storage-keys.js';
import type {ApiClient} from '../support/api-client.js';
import {
    convertWithFfmpeg,
    extractFirstFrame,
    generateVideo,
    inspectVideo,
    measureColorError,
} from '../support/generate-media.js';
import {setUpTestServer} from '../support/test-server.js';
import {
    downloadFile,
    getMediaKey,
    listStoredFiles,
    postDish,
    postPhotoDish,
    postVideoDish,
    uploadContent,
} from '../support/uploads.js';

const VIDEO_TOLERANCE = 12;
const SINE_INPUT = '-f lavfi -i sine';
const HLG_OPTIONS = `
    -vf format=gbrp,setparams=color_primaries=bt709:color_trc=bt709:colorspace=gbr,zscale=p=bt2020:t=arib-std-b67:m=bt2020nc:r=tv:npl=203,format=yuv420p10le
    -c:v libx265 -x265-params log-level=none -color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc`;

const server = setUpTestServer({LOG_LEVEL: 'silent'});
let api: ApiClient;

beforeEach(async () => {
    api = await server.createClient();
});
afterEach(() => vi.unstubAllEnvs());

async function runTranscoding(dishId: string) {
    await server.runQueuedJobs();
    return (await api.get(`/dishes/${dishId}`)).body;
}

async function publishVideo(video: Buffer) {
    const dish = await runTranscoding((await postVideoDish(api, video)).body.id);
    const output = await downloadFile(dish.media.url);
    return {dish, output, ...(await inspectVideo(output))};
}

describe('processing', () => {
    it('shows the owner a processing dish with its poster', async () => {
        const {body: dish} = await postVideoDish(api, await generateVideo());

        expect(dish.status).toBe('processing');
        expect(await measureColorError(await downloadFile(dish.media.posterUrl))).toBeLessThan(VIDEO_TOLERANCE);
    });

    it('hides a processing dish from other members', async () => {
        const {body: dish} = await postVideoDish(api, await generateVideo());

        expect((await (await server.createClient()).get(`/dishes/${dish.id}`)).status).toBe(404);
    });

    it('publishes the dish with the measured duration', async () => {
        const {dish} = await publishVideo(await generateVideo({durationSec: 2}));

        expect(dish).toMatchObject({status: 'live', media: {type: 'video', durationSec: 2}});
    });

    it('deletes the original after transcoding', async () => {
        const {dish} = await publishVideo(await generateVideo());

        expect(await listStoredFiles(server, dish.id)).toEqual([]);
    });

    it('does not publish a dish that was deleted while it was processing', async () => {
        const {body: dish} = await postVideoDish(api, await generateVideo());
        await api.delete(`/dishes/${dish.id}`);

        expect((await runTranscoding(dish.id)).statusCode).toBe(404);
    });

    it.each([
        ['dish', (dishId: string) => api.delete(`/dishes/${dishId}`)],
        ['account', () => api.delete('/me')],
    ])('leaves no file when the %s is deleted during transcoding', async (_subject, deleteSubject) => {
        const {body: dish} = await postVideoDish(api, await generateVideo());
        const storage = server.app.get(MediaStorage);
        const writeObject = storage.writeObject.bind(storage);
        vi.spyOn(storage, 'writeObject').mockImplementationOnce(async (key, content) => {
            await deleteSubject(dish.id);
            await server.runQueuedJobs();
            await writeObject(key, content);
        });

        await server.runQueuedJobs();

        expect(await listStoredFiles(server, getMediaKey(dish.media.url))).toEqual([]);
    });

    it('keeps the video when two instances transcode it', async () => {
        const {body: dish} = await postVideoDish(api, await generateVideo());
        const storage = server.app.get(MediaStorage);
        const writeObject = storage.writeObject.bind(storage);
        vi.spyOn(storage, 'writeObject').mockImplementationOnce(async (key, content) => {
            await server.runJob('transcode-dish-video', {dishId: dish.id});
            await writeObject(key, content);
        });

        await server.runQueuedJobs();

        expect(await listStoredFiles(server, getMediaKey(dish.media.url))).toContain('video.mp4');
    });

    it('fails the dish with the reason when the job cannot decode the video', async () => {
        const {body: dish} = await postVideoDish(api, await generateVideo());
        const [chunkId] = await listStoredFiles(server, dish.id);
        await server.app.get(MediaStorage).writeObject(getChunkKey(dish.id, chunkId!), Buffer.from('\0\0\0\x08ftyp'));

        expect(await runTranscoding(dish.id)).toMatchObject({status: 'failed', failureCode: 'media_corrupt'});
    });

    it('retries while the store is unavailable, and fails the dish after 30 minutes', async () => {
        const {body: dish} = await postVideoDish(api, await generateVideo());
        await rm(join(server.variables.MEDIA_DIRECTORY, 'uploads', dish.id), {recursive: true});

        await expect(server.runJob('transcode-dish-video', {dishId: dish.id})).rejects.toMatchObject({
            code: 'storage_unavailable',
        });
        server.clock.advanceTime(30 * 60_000);

        expect(await runTranscoding(dish.id)).toMatchObject({status: 'failed', failureCode: 'video_unavailable'});
    });
});

describe('output', () => {
    it('is H.264 with the first audio track as AAC', async () => {
        const options = `${SINE_INPUT} ${SINE_INPUT} -map 0 -map 1 -map 2 -c:v libvpx -pix_fmt yuv420p -c:a libopus`;

        const {streams} = await publishVideo(await generateVideo({format: 'webm', options}));

        expect(streams.map(stream => stream.codec_name)).toEqual(['h264', 'aac']);
    });

    it('skips an audio track that has no decoder', async () => {
        const options = `${SINE_INPUT} ${SINE_INPUT} -map 0 -map 1 -map 2 -pix_fmt yuv420p -c:a:0 pcm_s16be -c:a:1 aac`;
        const video = await generateVideo({format: 'mov', options});
        video.write('apac', video.lastIndexOf('twos'));

        const {streams} = await publishVideo(video);

        expect(streams.map(stream => stream.codec_name)).toEqual(['h264', 'aac']);
    });

    it('has its index before the frames, for fast start', async () => {
        const {output} = await publishVideo(await generateVideo());

        expect(output.indexOf('moov')).toBeLessThan(output.indexOf('mdat'));
    });

    it('is at most 720p', async () => {
        const {streams} = await publishVideo(await generateVideo({width: 1080, height: 1920, durationSec: 0.2}));

        expect(streams).toMatchObject([{width: 720, height: 1280}]);
    });

    it('has square pixels', async () => {
        const {streams} = await publishVideo(
            await generateVideo({width: 160, options: '-vf setsar=2 -pix_fmt yuv420p'}),
        );

        expect(streams).toMatchObject([{width: 320, height: 180, sample_aspect_ratio: '1:1'}]);
    });

    it('is upright when the original has a rotation matrix', async () => {
        const video = await generateVideo({options: '-vf transpose=cclock -pix_fmt yuv420p'});
        const matrixOffset = video.lastIndexOf('tkhd') + 44;
        [0, 0x1_0000, 0, -0x1_0000, 0].forEach((value, index) => video.writeInt32BE(value, matrixOffset + 4 * index));

        const {output, streams} = await publishVideo(video);

        expect(streams).toMatchObject([{width: 320, height: 180}]);
        expect(await measureColorError(await extractFirstFrame(output))).toBeLessThan(VIDEO_TOLERANCE);
    });

    it('tone-maps HLG to the colors of the scene', async () => {
        const video = await generateVideo({format: 'mov', options: HLG_OPTIONS});

        const {dish, output} = await publishVideo(video);

        expect(await measureColorError(await extractFirstFrame(video))).toBeGreaterThan(3 * VIDEO_TOLERANCE);
        expect(await measureColorError(await extractFirstFrame(output))).toBeLessThan(VIDEO_TOLERANCE);
        expect(await measureColorError(await downloadFile(dish.media.posterUrl))).toBeLessThan(VIDEO_TOLERANCE);
    });

    it('has no location or device metadata', async () => {
        const options =
            '-pix_fmt yuv420p -metadata location=+45.5-122.6/ -metadata make=KitchenPhone -metadata:s:v handler_name=KitchenPhone';
        const video = await generateVideo({format: 'mov', options});
        const privateData = /45\.5|KitchenPhone|loci/;

        const {output} = await publishVideo(video);

        expect(video.toString('latin1')).toMatch(privateData);
        expect(output.toString('latin1')).not.toMatch(privateData);
    });
});

describe('duration', () => {
    const smallFrames = {width: 32, height: 18, frameRate: 50};

    it('accepts 30.02 s', async () => {
        const {dish} = await publishVideo(await generateVideo({...smallFrames, durationSec: 30.02}));

        expect(dish).toMatchObject({status: 'live', media: {durationSec: 30}});
    });

    it('refuses 31 s', async () => {
        const {body} = await postVideoDish(api, await generateVideo({...smallFrames, durationSec: 31}));

        expect(body).toMatchObject({statusCode: 422, message: 'Videos must be 30 seconds or shorter'});
    });

    it('is measured when the header does not state it', async () => {
        const options = '-c:v libvpx -pix_fmt yuv420p -live 1';

        const {body} = await postVideoDish(
            api,
            await generateVideo({...smallFrames, durationSec: 31, format: 'webm', options}),
        );

        expect(body.code).toBe('video_too_long');
    });
});

describe('refusals', () => {
    it.each([
        [
            'an audio-only file',
            'video_track_missing',
            () => convertWithFfmpeg(Buffer.alloc(0), `${SINE_INPUT} -t 1 -f mp4`),
        ],
        ['a truncated file', 'media_corrupt', async () => (await generateVideo()).subarray(0, 600)],
        ['an AVI container', 'media_unsupported', () => generateVideo({format: 'avi'})],
        ['a text file', 'media_unsupported', async () => Buffer.from('my recipe')],
    ])('answers %s with %s', async (_name, expectedCode, createContent) => {
        expect((await postVideoDish(api, await createContent())).body.code).toBe(expectedCode);
    });
});

describe('without ffmpeg', () => {
    it('fails the start-up check', async () => {
        vi.stubEnv('PATH', server.variables.MEDIA_DIRECTORY);

        await expect(assertVideoToolsInstalled()).rejects.toThrow('is not on PATH');
    });

    it('returns 503 for a video and keeps its upload', async () => {
        const uploadId = await uploadContent(api, await generateVideo(), 'video');

        vi.stubEnv('PATH', server.variables.MEDIA_DIRECTORY);
        expect((await postDish(api, uploadId)).body).toMatchObject({statusCode: 503, code: 'video_unavailable'});
        vi.unstubAllEnvs();
        expect((await postDish(api, uploadId)).status).toBe(201);
    });

    it('still posts a photo', async () => {
        vi.stubEnv('PATH', server.variables.MEDIA_DIRECTORY);

        expect((await postPhotoDish(api)).body.status).toBe('live');
    });
});
