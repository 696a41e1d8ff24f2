import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runMediaTool} from '../src/media/processing/run-media-tool.js';

const RENDER_TIMEOUT_MS = 60_000;
/** A camera that circles over the picture once in three seconds, so that the clip loops without a jump. */
const CAMERA_FILTER =
    'scale=720:720:force_original_aspect_ratio=increase,crop=640:640:(iw-ow)/2+36*cos(2*PI*t/3):(ih-oh)/2+36*sin(2*PI*t/3)';

export async function renderSampleVideo(picture: Buffer): Promise<Buffer> {
    const directory = await mkdtemp(path.join(tmpdir(), 'cloche-sample-'));
    try {
        const inputPath = path.join(directory, 'picture');
        const outputPath = path.join(directory, 'video.mp4');
        await writeFile(inputPath, picture);
        const options = [
            '-vf',
            `loop=71:1,setpts=N/24/TB,${CAMERA_FILTER}`,
            '-r',
            '24',
            '-preset',
            'ultrafast',
            '-pix_fmt',
            'yuv420p',
        ];
        await runMediaTool('ffmpeg', ['-i', inputPath, ...options, outputPath], {timeoutMs: RENDER_TIMEOUT_MS});
        return await readFile(outputPath);
    } finally {
        await rm(directory, {recursive: true});
    }
}
