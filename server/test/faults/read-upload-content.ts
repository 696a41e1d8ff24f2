import {UploadsService} from '../../src/media/uploads/uploads.service.js';
import type {TestServer} from '../support/test-server.js';

export async function readUploadContent(server: TestServer, ownerId: string, uploadId: string) {
    const uploadsService = server.app.get(UploadsService);
    return uploadsService.readContent(await uploadsService.getUpload(ownerId, uploadId));
}
