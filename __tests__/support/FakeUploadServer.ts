import type {Dish} from '../../src/entities/Dish';
import {FakeApi} from './FakeApi';

export const UPLOAD_PATH = '/media/uploads/upload-1';

function createOffsetResponse(status: number, offset: number) {
    return new Response(null, {status, headers: {'Upload-Offset': String(offset)}});
}

/** The upload protocol and the dish of one upload. */
export class FakeUploadServer extends FakeApi {
    content = Buffer.alloc(0);
    isExpired = false;
    dish = {id: 'dish-1', status: 'live', failureCode: null, media: {type: 'photo'}} as Dish;
    /** Runs after a chunk is stored. Throwing loses the response. */
    onChunkStored: () => unknown = () => undefined;

    constructor() {
        super();
        this.setHandler('POST /media/uploads', () => {
            this.content = Buffer.alloc(0);
            this.isExpired = false;
            return Response.json({id: 'upload-1'});
        });
        this.setHandler(`HEAD ${UPLOAD_PATH}`, () =>
            createOffsetResponse(this.isExpired ? 404 : 200, this.content.length),
        );
        this.setHandler(`PUT ${UPLOAD_PATH}`, request => this.storeChunk(request));
        this.setHandler('POST /dishes', () => Response.json(this.dish));
        this.setHandler('GET /dishes/dish-1', () => Response.json(this.dish));
    }

    listSentOffsets() {
        return this.getRequests(`PUT ${UPLOAD_PATH}`).map(({url}) => Number(new URL(url).searchParams.get('offset')));
    }

    private async storeChunk(request: Request) {
        if (this.listSentOffsets().at(-1) !== this.content.length) {
            const headers = {'Upload-Offset': String(this.content.length)};
            return Response.json({code: 'upload_offset_mismatch'}, {status: 409, headers});
        }
        this.content = Buffer.concat([this.content, Buffer.from(await request.arrayBuffer())]);
        await this.onChunkStored();
        return createOffsetResponse(204, this.content.length);
    }
}
