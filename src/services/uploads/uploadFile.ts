import {hasErrorCode} from '../../entities/ApiError';
import type {StoredFile} from '../../entities/StoredFile';
import type {AccountContext} from '../account/AccountContext';
import {type ApiClient, unwrapData} from '../api/apiClient';
import {fetchWithTimeout} from '../api/fetchWithTimeout';

const CHUNK_BYTES = 512 * 1024;
/** The usual 15 s would fail every chunk on a connection slower than 280 kbit/s. */
const UPLOAD_TIMEOUT_MS = 60_000;

interface UploadPosition {
    uploadId: string;
    offset: number;
}

interface UploadOptions {
    /** The upload to continue. A new one starts when it is null or has expired. */
    uploadId: string | null;
    signal?: AbortSignal;
    /** Awaited before the first chunk and after each one. `progress` runs from 0 to 1. */
    onProgress(state: {uploadId: string; progress: number}): void | Promise<void>;
}

export function fetchWithUploadTimeout(request: Request): Promise<Response> {
    return fetchWithTimeout(request, UPLOAD_TIMEOUT_MS);
}

function readOffset(headers: Headers | undefined): number {
    const header = headers?.get('Upload-Offset') ?? '';
    if (!/^\d+$/.test(header)) {
        throw new Error(`Upload-Offset header "${header}" is not a number`);
    }
    return Number(header);
}

async function findPosition(api: ApiClient, uploadId: string, signal?: AbortSignal): Promise<UploadPosition | null> {
    try {
        const {response} = await api.HEAD('/media/uploads/{id}', {params: {path: {id: uploadId}}, signal});
        return {uploadId, offset: readOffset(response.headers)};
    } catch (error) {
        // The response to a HEAD request has no body, and so no error code.
        if (hasErrorCode(error, 'unexpected_response') && error.statusCode === 404) {
            return null;
        }
        throw error;
    }
}

/** Resolves to the server's offset, which after a conflict is where the upload must continue. */
async function sendChunk(
    api: ApiClient,
    {uploadId, offset}: UploadPosition,
    chunk: Uint8Array,
    signal?: AbortSignal,
): Promise<number> {
    try {
        const {response} = await api.PUT('/media/uploads/{id}', {
            params: {path: {id: uploadId}, query: {offset}},
            headers: {'Content-Type': 'application/octet-stream'},
            body: chunk,
            bodySerializer: body => body,
            fetch: fetchWithUploadTimeout,
            signal,
        });
        return readOffset(response.headers);
    } catch (error) {
        if (hasErrorCode(error, 'upload_offset_mismatch')) {
            return readOffset(error.headers);
        }
        throw error;
    }
}

/** Sends the part of the file that the server lacks, and resolves to the id of the complete upload. */
export async function uploadFile(
    {api, platform: {files}}: AccountContext,
    {fileName, mediaType}: StoredFile,
    {uploadId: previousUploadId, signal, onProgress}: UploadOptions,
): Promise<string> {
    const byteLength = await files.getByteLength(fileName);
    const position = previousUploadId === null ? null : await findPosition(api, previousUploadId, signal);
    const uploadId =
        position?.uploadId ??
        (await unwrapData(api.POST('/media/uploads', {body: {byteLength, mediaType}, signal}))).id;

    let offset = position?.offset ?? 0;
    await onProgress({uploadId, progress: offset / byteLength});
    while (offset < byteLength) {
        const chunk = await files.readChunk(fileName, offset, Math.min(CHUNK_BYTES, byteLength - offset));
        offset = await sendChunk(api, {uploadId, offset}, chunk, signal);
        await onProgress({uploadId, progress: offset / byteLength});
    }
    return uploadId;
}
