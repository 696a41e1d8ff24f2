import {open} from 'node:fs/promises';
import {z} from 'zod';
import {ApiException} from '../../common/api-error.js';
import {MAX_PIXEL_COUNT, MAX_VIDEO_DURATION_SEC} from '../media-limits.js';
import {FILE_HEADER_BYTES, findVideoDemuxer, type VideoDemuxer} from './file-format.js';
import {runMediaTool} from './run-media-tool.js';

const PROBE_TIMEOUT_MS = 10_000;
/** Bounds the work on a long file, which is over the limit by then. */
const PROBED_INTERVAL_SEC = 35;
const HDR_TRANSFER_FUNCTIONS = ['arib-std-b67', 'smpte2084'];
const PROBED_ENTRIES = [
    'format=start_time,duration',
    'stream=index,codec_type,width,height,sample_aspect_ratio,color_transfer,sample_fmt',
    'stream_disposition=attached_pic',
    'stream_side_data=rotation',
    'packet=stream_index,pts_time,duration_time,flags',
].join(':');

const secondsSchema = z.coerce.number().catch(0);

const streamSchema = z.object({
    index: z.number(),
    codec_type: z.string().optional(),
    width: z.number().default(0),
    height: z.number().default(0),
    sample_aspect_ratio: z.string().default('1:1'),
    color_transfer: z.string().default('unknown'),
    // Only a decoder sets the sample format, so it is missing for a track such as the iPhone's spatial audio.
    sample_fmt: z.string().default('unknown'),
    disposition: z.object({attached_pic: z.number()}),
    side_data_list: z.array(z.object({rotation: z.number().optional()})).default([]),
});

const probeSchema = z.object({
    format: z.object({start_time: secondsSchema, duration: secondsSchema}),
    streams: z.array(streamSchema).default([]),
    packets: z
        .array(
            z.object({
                stream_index: z.number(),
                pts_time: secondsSchema,
                duration_time: secondsSchema,
                flags: z.string(),
            }),
        )
        .default([]),
});

type Probe = z.infer<typeof probeSchema>;
type Stream = z.infer<typeof streamSchema>;

export interface VideoSource {
    path: string;
    demuxer: VideoDemuxer;
    videoStreamIndex: number;
    audioStreamIndex: number | null;
    /** Size when shown upright with square pixels. */
    displayWidth: number;
    displayHeight: number;
    durationSec: number;
    isHdr: boolean;
}

/** Fixes the demuxer and the protocol, so that a file cannot make ffmpeg open other files or addresses. */
export function buildInputArguments({path, demuxer}: Pick<VideoSource, 'path' | 'demuxer'>): string[] {
    return ['-protocol_whitelist', 'file', '-f', demuxer, '-i', path];
}

async function readFileHeader(path: string): Promise<Buffer> {
    const handle = await open(path, 'r');
    try {
        return (await handle.read(Buffer.alloc(FILE_HEADER_BYTES))).buffer;
    } finally {
        await handle.close();
    }
}

/** The header's duration can be absent (streamed WebM) or wrong, so the packets are measured too. */
function measureDuration({format, packets}: Probe, streamIndex: number): number {
    return packets
        .filter(packet => packet.stream_index === streamIndex && !packet.flags.includes('D'))
        .reduce(
            (duration, packet) => Math.max(duration, packet.pts_time + packet.duration_time - format.start_time),
            format.duration,
        );
}

function calculateDisplaySize(stream: Stream): Pick<VideoSource, 'displayWidth' | 'displayHeight'> {
    const [numerator = 0, denominator = 0] = stream.sample_aspect_ratio.split(':').map(Number);
    const width = numerator > 0 && denominator > 0 ? (stream.width * numerator) / denominator : stream.width;
    const areAxesSwapped = stream.side_data_list.some(({rotation = 0}) => Math.abs(rotation) % 180 === 90);
    return areAxesSwapped
        ? {displayWidth: stream.height, displayHeight: width}
        : {displayWidth: width, displayHeight: stream.height};
}

/** Describes the video at `path`, or throws the ApiException that names why it is refused. */
export async function probeVideo(path: string): Promise<VideoSource> {
    const demuxer = findVideoDemuxer(await readFileHeader(path));
    if (demuxer === null) {
        throw new ApiException('media_unsupported', 'video container must be MP4, QuickTime or WebM');
    }
    const output = await runMediaTool(
        'ffprobe',
        [
            '-of',
            'json=compact=1',
            '-show_entries',
            PROBED_ENTRIES,
            '-read_intervals',
            `%+${PROBED_INTERVAL_SEC}`,
            ...buildInputArguments({path, demuxer}),
        ],
        {timeoutMs: PROBE_TIMEOUT_MS},
    );
    const probe = probeSchema.parse(JSON.parse(output.toString()));

    const video = probe.streams.find(stream => stream.codec_type === 'video' && stream.disposition.attached_pic === 0);
    if (video === undefined) {
        throw new ApiException('video_track_missing', 'file has no video track');
    }
    const pixelCount = video.width * video.height;
    if (pixelCount === 0) {
        throw new ApiException('media_corrupt', 'video track has no frame size');
    }
    if (pixelCount > MAX_PIXEL_COUNT) {
        throw new ApiException(
            'media_too_many_pixels',
            `video of ${video.width}x${video.height} exceeds ${MAX_PIXEL_COUNT} pixels`,
        );
    }
    const durationSec = measureDuration(probe, video.index);
    if (durationSec > MAX_VIDEO_DURATION_SEC) {
        throw new ApiException('video_too_long', 'Videos must be 30 seconds or shorter');
    }
    const audio = probe.streams.find(stream => stream.codec_type === 'audio' && stream.sample_fmt !== 'unknown');
    return {
        path,
        demuxer,
        videoStreamIndex: video.index,
        audioStreamIndex: audio?.index ?? null,
        ...calculateDisplaySize(video),
        durationSec,
        isHdr: HDR_TRANSFER_FUNCTIONS.includes(video.color_transfer),
    };
}
