import {readdir} from 'node:fs/promises';
import {UploadsService} from '../../src/media/uploads/uploads.service.js';
import type {ApiClient} from './api-client.js';
import {createQuadrantImage} from './generate-media.js';
import type {TestServer} from './test-server.js';

const CHUNK_BYTES = 512 * 1024;

export function generatePhoto() {
    return createQuadrantImage().jpeg().toBuffer();
}

export async function createUpload(api: ApiClient, byteLength: number, mediaType = 'photo'): Promise<string> {
    const {body} = await api.post('/media/uploads', {byteLength, mediaType});
    return body.id;
}

export function putChunk(api: ApiClient, uploadId: string, offset: number, chunk: Uint8Array) {
    return api.put(`/media/uploads/${uploadId}?offset=${offset}`, chunk);
}

export async function getStoredOffset(api: ApiClient, uploadId: string) {
    const {headers} = await api.head(`/media/uploads/${uploadId}`);
    return Number(headers.get('upload-offset') ?? Number.NaN);
}

export async function uploadContent(api: ApiClient, content: Buffer, mediaType = 'photo') {
    const uploadId = await createUpload(api, content.length, mediaType);
    for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
        await putChunk(api, uploadId, offset, content.subarray(offset, offset + CHUNK_BYTES));
    }
    return uploadId;
}

export function postDish(api: ApiClient, uploadId: string, overrides = {}) {
    return api.post('/dishes', {
        uploadId,
        title: 'Miso Short Rib',
        story: '',
        tags: [],
        competitionIds: [],
        ...overrides,
    });
}

export async function postPhotoDish(api: ApiClient, photo?: Buffer, overrides = {}) {
    return postDish(api, await uploadContent(api, photo ?? (await generatePhoto())), overrides);
}

export async function postVideoDish(api: ApiClient, video: Buffer) {
    return postDish(api, await uploadContent(api, video, 'video'));
}

export async function downloadFile(url: string) {
    return Buffer.from(await (await fetch(url)).arrayBuffer());
}

export function getMediaKey(url: string) {
    return url.split('/').at(-2)!;
}

/** Names of the stored files whose path contains an upload id or a media key. */
export async function listStoredFiles(server: TestServer, id: string) {
    const entries = await readdir(server.variables.MEDIA_DIRECTORY, {recursive: true, withFileTypes: true});
    return entries.filter(entry => entry.isFile() && entry.parentPath.includes(id)).map(entry => entry.name);
}

export async function readUploadContent(server: TestServer, ownerId: string, uploadId: string) {
    const uploadsService = server.app.get(UploadsService);
    return uploadsService.readContent(await uploadsService.getUpload(ownerId, uploadId));
}
