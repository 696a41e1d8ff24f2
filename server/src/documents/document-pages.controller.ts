import {Controller, Get} from '@nestjs/common';
import {Public} from '../auth/access.decorators.js';
import {Config} from '../config/config.js';
import {compilePage} from '../pages/page-layout.js';
import {RespondWithPage} from '../pages/page-responses.js';
import {createCommunityRules} from './community-rules.js';
import type {Document} from './documents.schemas.js';
import {createPrivacyNotice} from './privacy-notice.js';
import {createSupportGuide} from './support-guide.js';

const renderDocumentPage = compilePage<Document & {supportEmail: string}>(`
<h1>{{title}}</h1>
{{#each sections}}<h2>{{heading}}</h2><p>{{body}}</p>{{/each}}
<a class="button" href="mailto:{{supportEmail}}">Email support</a>
<p><a href="/community-rules">Community rules</a> · <a href="/privacy">Privacy notice</a> ·
<a href="/support">Support</a> · <a href="/delete-account">Delete your account</a></p>`);

/** The documents as web pages, for the store listings. */
@Controller()
@Public()
export class DocumentPagesController {
    constructor(private readonly config: Config) {}

    @Get('community-rules')
    @RespondWithPage()
    getCommunityRulesPage(): string {
        return this.renderPage(createCommunityRules);
    }

    @Get('privacy')
    @RespondWithPage()
    getPrivacyNoticePage(): string {
        return this.renderPage(createPrivacyNotice);
    }

    @Get('support')
    @RespondWithPage()
    getSupportPage(): string {
        return this.renderPage(createSupportGuide);
    }

    private renderPage(createDocument: (supportEmail: string) => Document): string {
        const supportEmail = this.config.env.SUPPORT_EMAIL;
        return renderDocumentPage({...createDocument(supportEmail), supportEmail});
    }
}
