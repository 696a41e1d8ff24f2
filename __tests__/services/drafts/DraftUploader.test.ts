import {onlineManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {randomBytes} from 'node:crypto';

import {createTestPlatform, type TestPlatform} from '../../../dev/fakes/memory/createTestPlatform';
import {createDraft, type Draft, isPostUnconfirmed} from '../../../src/entities/Draft';
import {Account} from '../../../src/services/account/Account';
import {createTestToken, createTestUser} from '../../support/factories';
import {FakeUploadServer, UPLOAD_PATH} from '../../support/FakeUploadServer';

const CHUNK_BYTES = 512 * 1024;
const content = randomBytes(2.5 * CHUNK_BYTES);

let server: FakeUploadServer;
let platform: TestPlatform;
let account: Account;
let fileName: string;

async function startAccount(userId = 'user-1') {
    account = new Account(platform, createTestToken({userId}), jest.fn());
    await account.start();
}

async function stopAccount() {
    await account.stop();
    account.queryClient.clear();
}

function findDraft() {
    return account.services.drafts.findDraft('draft-1');
}

function submitDraft() {
    return account.services.draftUploader.submitDraft(findDraft()!);
}

function waitForStatus(status: Draft['status'] | undefined) {
    return waitFor(() => expect(findDraft()?.status).toBe(status), {timeout: 20_000});
}

async function interruptSecondChunk() {
    server.onChunkStored = () =>
        server.content.length === 2 * CHUNK_BYTES && Promise.reject(new Error('connection lost'));
    submitDraft();
    await waitForStatus('paused');
    server.onChunkStored = jest.fn();
}

beforeEach(async () => {
    server = new FakeUploadServer();
    server.setResponse('GET /me', createTestUser());
    platform = createTestPlatform();
    await startAccount();
    fileName = await platform.files.importFile(platform.files.createTemporaryFile(content));
    const draft = createDraft('draft-1');
    await account.services.drafts.addDraft({
        ...draft,
        file: {fileName, mediaType: 'video'},
        form: {...draft.form, title: 'Laksa'},
    });
});

afterEach(async () => {
    await stopAccount();
    onlineManager.setOnline(true);
});

describe('uploading', () => {
    test('sends the file in 512 kB chunks', async () => {
        submitDraft();
        await waitForStatus(undefined);

        expect(server.listSentOffsets()).toEqual([0, CHUNK_BYTES, 2 * CHUNK_BYTES]);
        expect(server.content.equals(content)).toBe(true);
    });

    test('deletes the local file once the dish is live', async () => {
        submitDraft();

        await waitFor(() => expect(platform.files.hasFile(fileName)).toBe(false));
    });

    test('stores the form and the upload id before the first byte is sent', async () => {
        const storedDrafts = new Promise(resolve => {
            server.onChunkStored = async () => resolve(JSON.parse((await account.storage.getItem('drafts.v1'))!));
        });
        submitDraft();

        expect(await storedDrafts).toMatchObject([{uploadId: 'upload-1', progress: 0, form: {title: 'Laksa'}}]);
    });

    test('starts one upload for a double tap', async () => {
        submitDraft();
        submitDraft();
        await waitForStatus(undefined);

        expect(server.getRequests('POST /media/uploads')).toHaveLength(1);
    });

    test('continues from the offset of a 409 response', async () => {
        server.setHandler('POST /media/uploads', () => {
            server.content = content.subarray(0, 2 * CHUNK_BYTES);
            return Response.json({id: 'upload-1'});
        });
        submitDraft();
        await waitForStatus(undefined);

        expect(server.listSentOffsets()).toEqual([0, 2 * CHUNK_BYTES]);
    });

    test('sends nothing for a draft without a title', async () => {
        await account.services.drafts.updateDraft('draft-1', {form: createDraft('draft-1').form});

        expect(submitDraft()).toBe(false);
        expect(findDraft()).toMatchObject({status: 'editing', errors: {title: 'Give your dish a title.'}});
    });
});

describe('interruptions', () => {
    test("resumes from the server's offset after a lost response", async () => {
        await interruptSecondChunk();

        submitDraft();
        await waitForStatus(undefined);

        expect(server.listSentOffsets()).toEqual([0, CHUNK_BYTES, 2 * CHUNK_BYTES]);
    });

    test('starts again from the local file when the upload has expired', async () => {
        await interruptSecondChunk();
        server.isExpired = true;

        submitDraft();
        await waitForStatus(undefined);

        expect(server.getRequests('POST /media/uploads')).toHaveLength(2);
        expect(server.content.equals(content)).toBe(true);
    });

    test('pauses as soon as the device goes offline', () => {
        submitDraft();

        onlineManager.setOnline(false);

        expect(findDraft()?.status).toBe('paused');
    });

    test('restores a draft that was uploading when the app was killed as paused', async () => {
        await account.services.drafts.updateDraft('draft-1', {status: 'uploading'});
        await stopAccount();

        await startAccount();

        expect(findDraft()?.status).toBe('paused');
    });

    test('pauses with the reason when the server cannot store a chunk', async () => {
        server.setError(`PUT ${UPLOAD_PATH}`, 503, 'storage_unavailable');

        submitDraft();
        await waitForStatus('paused');

        expect(findDraft()?.errors.form).toContain("can't store photos and videos");
    });

    test('returns a refused video to editing, with the cause and its text', async () => {
        server.setError('POST /dishes', 422, 'video_too_long');

        submitDraft();
        await waitForStatus('editing');

        expect(findDraft()).toMatchObject({
            errors: {media: 'Videos must be 30 seconds or shorter'},
            form: {title: 'Laksa'},
        });
    });
});

describe('after POST /dishes got no response', () => {
    beforeEach(async () => {
        server.setHandler('POST /dishes', () => Promise.reject(new Error('connection lost')));
        submitDraft();
        await waitForStatus('paused');
    });

    test('removes the draft at the next launch if the dish is live', async () => {
        server.setResponse('GET /dishes/upload-1', server.dish);
        await stopAccount();

        await startAccount();

        await waitFor(() => expect(findDraft()).toBeUndefined());
    });

    test('keeps the draft paused on reconnection if the server has no such dish', async () => {
        server.setError('GET /dishes/upload-1', 404, 'not_found');
        onlineManager.setOnline(false);

        onlineManager.setOnline(true);

        await waitFor(() => expect(server.getRequests('GET /dishes/upload-1')).toHaveLength(1));
        expect(findDraft()?.status).toBe('paused');
    });

    test('keeps the form locked when Resume meets a server error', async () => {
        server.setError('POST /dishes', 503, 'service_unavailable');

        submitDraft();

        await waitFor(() => expect(findDraft()?.errors.form).toBeDefined());
        expect(isPostUnconfirmed(findDraft()!)).toBe(true);
    });

    test('deletes the dish with its discarded draft', async () => {
        server.setHandler('DELETE /dishes/upload-1', () => new Response(null, {status: 204}));

        await account.services.draftUploader.discardDraft(findDraft()!);

        expect(server.getRequests('DELETE /dishes/upload-1')).toHaveLength(1);
    });

    test('discards the draft if the server has no such dish', async () => {
        server.setError('DELETE /dishes/upload-1', 404, 'not_found');

        await account.services.draftUploader.discardDraft(findDraft()!);

        expect(findDraft()).toBeUndefined();
    });

    test('keeps the draft while its dish cannot be deleted', async () => {
        server.setError('DELETE /dishes/upload-1', 503, 'service_unavailable');

        await expect(account.services.draftUploader.discardDraft(findDraft()!)).rejects.toThrow();

        expect(findDraft()).toBeDefined();
    });
});

test.each([502, 504])(
    'removes the draft on reconnection if its dish is live despite a proxy status %i',
    async status => {
        server.setHandler('POST /dishes', () => new Response('<h1>Gateway error</h1>', {status}));
        submitDraft();
        await waitForStatus('paused');
        server.setResponse('GET /dishes/upload-1', server.dish);
        onlineManager.setOnline(false);

        onlineManager.setOnline(true);

        await waitFor(() => expect(findDraft()).toBeUndefined());
    },
);

describe('a processing video', () => {
    beforeEach(async () => {
        server.dish = {...server.dish, status: 'processing', media: {...server.dish.media, type: 'video'}};
        submitDraft();
        await waitForStatus('processing');
    });

    test('loses its draft when it is live, also after a restart', async () => {
        await stopAccount();
        server.dish.status = 'live';

        await startAccount();

        await waitFor(() => expect(findDraft()).toBeUndefined());
    });

    test('keeps its draft and file when transcoding fails', async () => {
        server.dish = {...server.dish, status: 'failed', failureCode: 'media_corrupt'};

        await account.queryClient.invalidateQueries();
        await waitForStatus('editing');

        expect(findDraft()).toMatchObject({uploadId: null, errors: {media: expect.stringContaining('damaged')}});
        expect(platform.files.hasFile(fileName)).toBe(true);
    });
});

describe('removal', () => {
    test('cancels the upload and deletes the file of a discarded draft', async () => {
        await interruptSecondChunk();

        await account.services.draftUploader.discardDraft(findDraft()!);

        await waitFor(() => expect(server.getRequests(`DELETE ${UPLOAD_PATH}`)).toHaveLength(1));
        expect(platform.files.hasFile(fileName)).toBe(false);
    });

    test('deletes the files of drafts at sign-out', async () => {
        await account.stop();

        await account.clearDeviceData();

        expect(platform.files.hasFile(fileName)).toBe(false);
    });

    test("hides one account's drafts from another", async () => {
        await stopAccount();

        await startAccount('user-2');

        expect(account.services.drafts.listDrafts()).toEqual([]);
    });
});
