import {execFileSync} from 'node:child_process';

import type {Dish} from '../../src/entities/Dish';
import type {TestApp} from './TestApp';

interface TestFile {
    name: string;
    mimeType: string;
    buffer: Buffer;
}

function runFfmpeg(options: string): Buffer {
    return execFileSync('ffmpeg', ['-v', 'error', ...options.split(' '), 'pipe:1'], {maxBuffer: 64 * 1024 * 1024});
}

export function generatePhoto(): TestFile {
    return {
        name: 'dish.jpg',
        mimeType: 'image/jpeg',
        buffer: runFfmpeg('-f lavfi -i mandelbrot=size=2000x1500 -frames:v 1 -f mjpeg'),
    };
}

/** Noise keeps the file large enough for about ten chunks. */
export function generateVideo(): TestFile {
    const options =
        '-f lavfi -i testsrc2=size=320x240:rate=30,noise=alls=40:allf=t -t 2 -c:v libx264 -preset ultrafast -qp 8 -pix_fmt yuv420p -movflags frag_keyframe+empty_moov -f mp4';
    return {name: 'dish.mp4', mimeType: 'video/mp4', buffer: runFfmpeg(options)};
}

export async function chooseMedia(app: TestApp, file: TestFile): Promise<void> {
    await app.getButton(/^(Add a photo or video|Change photo|Change video)$/).click();
    await app.pickFile(app.getButton('Choose from library'), file);
    await app.getButton(file.mimeType.startsWith('video/') ? 'Change video' : 'Change photo').waitFor();
}

/** Opens Post dish from a tab and fills in the required fields. */
export async function fillDishForm(app: TestApp, title: string, file: TestFile): Promise<void> {
    await app.getButton('Post dish').click();
    await chooseMedia(app, file);
    await app.getField('Title').fill(title);
}

/**
 * Posts the open form, and cuts the connection once half of the file is stored, so that the response to that chunk is
 * lost. Resolves to the offsets of all chunks that the app sends, then and later.
 */
export async function interruptUpload(app: TestApp, file: TestFile): Promise<number[]> {
    const sentOffsets: number[] = [];
    let isInterrupted = false;
    await app.page.route('**/media/uploads/*?offset=*', async route => {
        const offset = Number(new URL(route.request().url()).searchParams.get('offset'));
        sentOffsets.push(offset);
        if (isInterrupted || offset < file.buffer.length / 2) {
            return route.continue();
        }
        isInterrupted = true;
        await route.fetch();
        await app.setOffline(true);
        await route.abort();
    });
    await app.getButton('Post').click();
    await app.screen.getByText(/^Upload paused at/).waitFor();
    return sentOffsets;
}

/** Holds `GET /dishes/:id` in a state that is brief on the real server, or that the app cannot cause. */
export async function overrideDishResponse(app: TestApp, changes: Partial<Dish>): Promise<void> {
    await app.page.route(/\/dishes\/[\da-f-]{36}$/, async route => {
        const response = await route.fetch();
        await route.fulfill({response, json: {...(await response.json()), ...changes}});
    });
}
