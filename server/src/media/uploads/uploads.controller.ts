import {Body, Controller, Delete, Head, Header, HttpCode, Post, Put, Query, Req, Res} from '@nestjs/common';
import {ApiBody, ApiConsumes, ApiResponse} from '@nestjs/swagger';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {CurrentUser, RejectSuspended} from '../../auth/access.decorators.js';
import type {AuthenticatedUser} from '../../auth/authenticated-user.js';
import {IdParam, RespondEmpty, RespondWith} from '../../common/http.decorators.js';
import {RateLimit} from '../../rate-limits/rate-limit.guard.js';
import {CHUNK_CONTENT_TYPE, readChunkBody} from './read-chunk-body.js';
import {
    type ChunkQuery,
    chunkQuerySchema,
    type CreatedUpload,
    createdUploadSchema,
    type NewUpload,
    newUploadSchema,
    UPLOAD_OFFSET_HEADER,
} from './uploads.schemas.js';
import {UploadsService} from './uploads.service.js';

const OFFSET_HEADERS = {
    [UPLOAD_OFFSET_HEADER]: {description: 'Number of bytes that are durably stored', schema: {type: 'integer'}},
};

@Controller('media/uploads')
export class UploadsController {
    constructor(private readonly uploadsService: UploadsService) {}

    @Post()
    @RejectSuspended()
    @RateLimit({name: 'uploads', maxRequestCount: 120, windowSeconds: 3600})
    @RespondWith(createdUploadSchema, 201)
    createUpload(
        @CurrentUser() user: AuthenticatedUser,
        @Body({schema: newUploadSchema}) upload: NewUpload,
    ): Promise<CreatedUpload> {
        return this.uploadsService.createUpload(user.id, upload);
    }

    @Head(':id')
    @Header('Cache-Control', 'no-store')
    @ApiResponse({status: 200, headers: OFFSET_HEADERS})
    async getStoredOffset(
        @CurrentUser() user: AuthenticatedUser,
        @IdParam() uploadId: string,
        @Res({passthrough: true}) reply: FastifyReply,
    ): Promise<void> {
        const {storedOffset} = await this.uploadsService.getUpload(user.id, uploadId);
        void reply.header(UPLOAD_OFFSET_HEADER, storedOffset);
    }

    @Put(':id')
    @RejectSuspended()
    @HttpCode(204)
    @ApiConsumes(CHUNK_CONTENT_TYPE)
    @ApiBody({schema: {format: 'binary'}})
    @ApiResponse({status: 204, headers: OFFSET_HEADERS})
    async appendChunk(
        @CurrentUser() user: AuthenticatedUser,
        @IdParam() uploadId: string,
        @Query({schema: chunkQuerySchema}) {offset}: ChunkQuery,
        @Req() request: FastifyRequest,
        @Res({passthrough: true}) reply: FastifyReply,
    ): Promise<void> {
        const storedOffset = await this.uploadsService.appendChunk(
            user.id,
            uploadId,
            offset,
            await readChunkBody(request),
        );
        void reply.header(UPLOAD_OFFSET_HEADER, storedOffset);
    }

    @Delete(':id')
    @RespondEmpty()
    cancelUpload(@CurrentUser() user: AuthenticatedUser, @IdParam() uploadId: string): Promise<void> {
        return this.uploadsService.cancelUpload(user.id, uploadId);
    }
}
