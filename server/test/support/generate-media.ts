import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import sharp from 'sharp';

const execFileAsync = promisify(execFile);

export type Rgb = [number, number, number];

/** Top left, top right, bottom left, bottom right. */
const QUADRANT_COLORS: Rgb[] = [
    [200, 40, 40],
    [40, 160, 60],
    [40, 70, 200],
    [220, 190, 50],
];

/** An image whose quadrant colors reveal any rotation, mirroring or color shift. */
export function createQuadrantImage(width = 320, height = 180) {
    return sharp(Buffer.from(QUADRANT_COLORS.flat()), {raw: {width: 2, height: 2, channels: 3}}).resize(width, height, {
        fit: 'fill',
        kernel: 'nearest',
    });
}

/** The largest difference of one channel between the centers of the image's quadrants and `expectedColors`. */
export async function measureColorError(image: Buffer, expectedColors = QUADRANT_COLORS) {
    const {data, info} = await sharp(image).raw().toBuffer({resolveWithObject: true});
    const differences = expectedColors.flatMap((color, index) => {
        const x = Math.floor(info.width * (index % 2 === 0 ? 0.25 : 0.75));
        const y = Math.floor(info.height * (index < 2 ? 0.25 : 0.75));
        return color.map((value, channel) =>
            Math.abs(data.readUInt8((y * info.width + x) * info.channels + channel) - value),
        );
    });
    return Math.max(...differences);
}

async function runInTemporaryDirectory<Result>(input: Buffer, callback: (directory: string) => Promise<Result>) {
    const directory = await mkdtemp(join(tmpdir(), 'cloche-test-'));
    try {
        await writeFile(join(directory, 'input'), input);
        return await callback(directory);
    } finally {
        await rm(directory, {recursive: true});
    }
}

/** Runs ffmpeg with space-separated `options`, in which the file `input` has the given content. */
export function convertWithFfmpeg(input: Buffer, options: string) {
    return runInTemporaryDirectory(input, async directory => {
        await execFileAsync('ffmpeg', ['-v', 'error', ...options.trim().split(/\s+/), 'output'], {cwd: directory});
        return readFile(join(directory, 'output'));
    });
}

interface VideoOptions {
    width?: number;
    height?: number;
    durationSec?: number;
    frameRate?: number;
    /** Further inputs and output options of ffmpeg. */
    options?: string;
    format?: string;
}

export async function generateVideo({
    width,
    height,
    durationSec = 0.4,
    frameRate = 10,
    options = '-pix_fmt yuv420p',
    format = 'mp4',
}: VideoOptions = {}) {
    return convertWithFfmpeg(
        await createQuadrantImage(width, height).png().toBuffer(),
        `-f png_pipe -loop 1 -framerate ${frameRate} -i input ${options} -t ${durationSec} -f ${format}`,
    );
}

export function extractFirstFrame(video: Buffer) {
    return convertWithFfmpeg(video, '-i input -frames:v 1 -c:v png -f image2');
}

export function inspectVideo(video: Buffer) {
    return runInTemporaryDirectory(video, async directory => {
        const {stdout} = await execFileAsync(
            'ffprobe',
            ['-v', 'error', '-of', 'json', '-show_streams', '-show_format', 'input'],
            {cwd: directory},
        );
        return JSON.parse(stdout) as {streams: Record<string, unknown>[]; format: {tags: Record<string, string>}};
    });
}
