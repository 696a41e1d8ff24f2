import {Controller, Get, Res} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {Public} from '../auth/access.decorators.js';
import {IdParam} from '../common/http.decorators.js';
import {RespondWithPage} from '../pages/page-layout.js';
import {SharingService} from './sharing.service.js';

@Controller('share')
export class SharingController {
    constructor(private readonly sharingService: SharingService) {}

    @Get('dishes/:id')
    @Public()
    @RespondWithPage()
    async getDishPage(@IdParam() dishId: string, @Res() reply: FastifyReply): Promise<void> {
        const {status, html} = await this.sharingService.renderSharedDish(dishId);
        await reply.status(status).send(html);
    }
}
