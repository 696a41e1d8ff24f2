import {Controller, Get} from '@nestjs/common';
import {Public} from '../auth/access.decorators.js';
import {RespondWith} from '../common/http.decorators.js';
import {Config} from '../config/config.js';
import {createCommunityRules} from './community-rules.js';
import {type Document, documentSchema} from './documents.schemas.js';
import {createPrivacyNotice} from './privacy-notice.js';
import {createSupportGuide} from './support-guide.js';

@Controller('documents')
@Public()
export class DocumentsController {
    constructor(private readonly config: Config) {}

    @Get('community-rules')
    @RespondWith(documentSchema)
    getCommunityRules(): Document {
        return createCommunityRules(this.config.env.SUPPORT_EMAIL);
    }

    @Get('privacy-notice')
    @RespondWith(documentSchema)
    getPrivacyNotice(): Document {
        return createPrivacyNotice(this.config.env.SUPPORT_EMAIL);
    }

    @Get('support')
    @RespondWith(documentSchema)
    getSupportGuide(): Document {
        return createSupportGuide(this.config.env.SUPPORT_EMAIL);
    }
}
