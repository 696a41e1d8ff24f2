import {Controller, Get, Res} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {Public} from '../auth/access.decorators.js';
import {IdParam} from '../common/http.decorators.js';
import {RespondWithPage, sendPage} from '../pages/page-responses.js';
import {SharingService} from './sharing.service.js';

@Controller('share')
export class SharingController {
    constructor(private readonly sharingService: SharingService) {}

    @Get('dishes/:id')
    @Public()
    @RespondWithPage()
    async getDishPage(@IdParam() dishId: string, @Res() reply: FastifyReply): Promise<void> {
        await sendPage(reply, await this.sharingService.renderSharedDish(dishId));
    }
}
