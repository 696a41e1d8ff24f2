import {Controller, Get, Param, Query, Req, Res} from '@nestjs/common';
import {ApiProduces, ApiResponse} from '@nestjs/swagger';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {Public} from '../../auth/access.decorators.js';
import {
    type RenditionPath,
    renditionPathSchema,
    type RenditionQuery,
    renditionQuerySchema,
} from './renditions.schemas.js';
import {RenditionsService} from './renditions.service.js';

@Controller('media')
export class RenditionsController {
    constructor(private readonly renditionsService: RenditionsService) {}

    /** Public, because image and video views send no token. The unguessable key is the credential. */
    @Get(':key/:name')
    @Public()
    @ApiProduces('image/jpeg', 'video/mp4')
    @ApiResponse({status: 200, schema: {type: 'string', format: 'binary'}})
    async getRendition(
        @Param({schema: renditionPathSchema}) path: RenditionPath,
        @Query({schema: renditionQuerySchema}) {signature}: RenditionQuery,
        @Req() request: FastifyRequest,
        @Res() reply: FastifyReply,
    ): Promise<void> {
        const {status, headers, body} = await this.renditionsService.getRendition(path, signature, request.headers);
        await reply.status(status).headers(headers).send(body);
    }
}
