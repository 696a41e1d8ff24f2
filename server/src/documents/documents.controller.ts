import {Controller, Get} from '@nestjs/common';
import {Public} from '../auth/access.decorators.js';
import {RespondWith} from '../common/http.decorators.js';
import {Config} from '../config/config.js';
import {createCommunityRules} from './community-rules.js';
import {type Document, documentSchema} from './documents.schemas.js';

@Controller('documents')
@Public()
export class DocumentsController {
    constructor(private readonly config: Config) {}

    @Get('community-rules')
    @RespondWith(documentSchema)
    getCommunityRules(): Document {
        return createCommunityRules(this.config.env.SUPPORT_EMAIL);
    }
}
