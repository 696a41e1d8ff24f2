import {execFile, type ExecFileException} from 'node:child_process';
import {constants, setPriority} from 'node:os';
import {promisify} from 'node:util';
import {ApiException} from '../../common/api-error.js';

const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;
const STARTUP_CHECK_TIMEOUT_MS = 30_000;

const execFileAsync = promisify(execFile);

interface MediaToolOptions {
    timeoutMs: number;
    /** Runs the tool at a low CPU priority, so that it does not delay requests. */
    hasLowPriority?: boolean;
}

/** Separates failures that the input file causes from those of the machine, which can succeed when repeated. */
function convertToolError(tool: string, error: ExecFileException): Error {
    if (error.code === 'ENOENT') {
        return new ApiException('video_unavailable', `${tool} is not on PATH`);
    }
    const isInputInvalid =
        typeof error.code === 'number' && error.code !== 255 && !error.stderr?.includes('No space left');
    return isInputInvalid
        ? new ApiException('media_corrupt', `${tool} cannot decode the video`)
        : new ApiException('video_unavailable', `${tool} did not finish (${error.signal ?? error.code})`);
}

/** Runs the tool without a shell and returns its standard output. */
export async function runMediaTool(
    tool: 'ffmpeg' | 'ffprobe',
    toolArguments: string[],
    {timeoutMs, hasLowPriority = false}: MediaToolOptions,
): Promise<Buffer> {
    const execution = execFileAsync(tool, ['-v', 'error', ...toolArguments], {
        encoding: 'buffer',
        maxBuffer: MAX_OUTPUT_BYTES,
        timeout: timeoutMs,
        killSignal: 'SIGKILL',
    });
    if (hasLowPriority && execution.child.pid !== undefined) {
        setPriority(execution.child.pid, constants.priority.PRIORITY_LOW);
    }
    try {
        return (await execution).stdout;
    } catch (error) {
        throw convertToolError(tool, error as ExecFileException);
    }
}

export async function assertVideoToolsInstalled(): Promise<void> {
    const options = {timeoutMs: STARTUP_CHECK_TIMEOUT_MS};
    await Promise.all([runMediaTool('ffmpeg', ['-version'], options), runMediaTool('ffprobe', ['-version'], options)]);
}
