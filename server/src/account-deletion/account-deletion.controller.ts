import {Body, Controller, Delete, Get, Ip, Post, Res} from '@nestjs/common';
import {ApiConsumes} from '@nestjs/swagger';
import type {FastifyReply} from 'fastify';
import {CurrentUser, Public} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {FORM_CONTENT_TYPE, RespondEmpty} from '../common/http.decorators.js';
import {RespondWithPage, sendPage} from '../pages/page-responses.js';
import {type DeletionForm, deletionFormSchema} from './account-deletion.schemas.js';
import {AccountDeletionService} from './account-deletion.service.js';
import {DeletionPageService} from './deletion-page.service.js';

@Controller()
export class AccountDeletionController {
    constructor(
        private readonly accountDeletionService: AccountDeletionService,
        private readonly deletionPageService: DeletionPageService,
    ) {}

    @Delete('me')
    @RespondEmpty()
    deleteAccount(@CurrentUser() user: AuthenticatedUser): Promise<void> {
        return this.accountDeletionService.deleteAccount(user.id);
    }

    @Get('delete-account')
    @Public()
    @RespondWithPage()
    getStartPage(): string {
        return this.deletionPageService.renderStartPage();
    }

    @Post('delete-account/code')
    @Public()
    @ApiConsumes(FORM_CONTENT_TYPE)
    @RespondWithPage()
    async sendCode(
        @Body({schema: deletionFormSchema}) form: DeletionForm,
        @Ip() ipAddress: string,
        @Res() reply: FastifyReply,
    ): Promise<void> {
        await sendPage(reply, await this.deletionPageService.sendCode(form, ipAddress));
    }

    @Post('delete-account')
    @Public()
    @ApiConsumes(FORM_CONTENT_TYPE)
    @RespondWithPage()
    async confirmDeletion(
        @Body({schema: deletionFormSchema}) form: DeletionForm,
        @Res() reply: FastifyReply,
    ): Promise<void> {
        await sendPage(reply, await this.deletionPageService.confirmDeletion(form));
    }
}
