import {ApiException} from '../../common/api-error.js';
import {MINUTE_MS} from '../../common/time.js';
import {MAX_VIDEO_DURATION_SEC} from '../media-limits.js';
import {buildInputArguments, type VideoSource} from './probe-video.js';
import {runMediaTool} from './run-media-tool.js';

const MAX_LONG_EDGE = 1280;
const MAX_SHORT_EDGE = 720;
const THREAD_COUNT = '2';
const POSTER_TIMEOUT_MS = 10_000;
const TRANSCODE_TIMEOUT_MS = 10 * MINUTE_MS;

// 203 nits is HDR reference white (ITU-R BT.2408). The mobius curve keeps colors below it and compresses highlights.
const TONE_MAPPING_FILTERS = [
    'setparams=color_primaries=bt2020:colorspace=bt2020nc',
    'zscale=transfer=linear:npl=203',
    'format=gbrpf32le',
    'zscale=primaries=bt709',
    'tonemap=mobius:param=0.6:desat=0',
    'zscale=transfer=bt709',
    'format=gbrp',
];

const VIDEO_ARGUMENTS = [
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-maxrate', '3M', '-bufsize', '6M', '-fpsmax', '30'],
    ['-color_primaries', 'bt709', '-color_trc', 'bt709', '-colorspace', 'bt709', '-color_range', 'tv'],
].flat();
const AUDIO_ARGUMENTS = ['-c:a', 'aac', '-b:a', '128k', '-ac', '2', '-ar', '48000'];
const METADATA_REMOVAL_ARGUMENTS = [
    ['-map_metadata', '-1', '-map_chapters', '-1', '-fflags', '+bitexact', '-flags', '+bitexact'],
    // NAL units of type 6 (SEI) can carry the recorder's private data.
    ['-bsf:v', 'filter_units=remove_types=6'],
].flat();

/** H.264 with 4:2:0 chroma needs even dimensions. */
function roundDownToEven(length: number): number {
    return Math.max(2, 2 * Math.floor(Math.round(length) / 2));
}

function buildFilterArguments(source: VideoSource, outputFilters: string[]): string[] {
    const {displayWidth, displayHeight} = source;
    const scale = Math.min(
        1,
        MAX_LONG_EDGE / Math.max(displayWidth, displayHeight),
        MAX_SHORT_EDGE / Math.min(displayWidth, displayHeight),
    );
    const filters = [
        `scale=${roundDownToEven(displayWidth * scale)}:${roundDownToEven(displayHeight * scale)}`,
        'setsar=1',
        ...(source.isHdr ? TONE_MAPPING_FILTERS : []),
        ...outputFilters,
    ];
    return [
        ['-nostdin', '-filter_threads', THREAD_COUNT, '-threads', THREAD_COUNT, ...buildInputArguments(source)],
        ['-map', `0:${source.videoStreamIndex}`, '-vf', filters.join(','), '-threads', THREAD_COUNT],
    ].flat();
}

/** Returns the first frame as a PNG, so that playback starts on the picture that the poster shows. */
export async function extractPoster(source: VideoSource): Promise<Buffer> {
    const poster = await runMediaTool(
        'ffmpeg',
        [
            ...buildFilterArguments(source, ['format=rgb24']),
            '-frames:v',
            '1',
            '-c:v',
            'png',
            '-f',
            'image2pipe',
            'pipe:1',
        ],
        {timeoutMs: POSTER_TIMEOUT_MS},
    );
    if (poster.length === 0) {
        throw new ApiException('media_corrupt', 'video has no decodable frame');
    }
    return poster;
}

export async function transcodeVideo(source: VideoSource, outputPath: string): Promise<void> {
    const toolArguments = [
        // The intermediate RGB format converts every input matrix and range to the one that the output is tagged with.
        buildFilterArguments(source, ['format=gbrp', 'scale=out_color_matrix=bt709:out_range=tv', 'format=yuv420p']),
        VIDEO_ARGUMENTS,
        source.audioStreamIndex === null ? [] : ['-map', `0:${source.audioStreamIndex}`, ...AUDIO_ARGUMENTS],
        METADATA_REMOVAL_ARGUMENTS,
        [
            '-t',
            String(MAX_VIDEO_DURATION_SEC),
            '-abort_on',
            'empty_output',
            '-movflags',
            '+faststart',
            '-f',
            'mp4',
            outputPath,
        ],
    ].flat();
    await runMediaTool('ffmpeg', toolArguments, {timeoutMs: TRANSCODE_TIMEOUT_MS, hasLowPriority: true});
}
