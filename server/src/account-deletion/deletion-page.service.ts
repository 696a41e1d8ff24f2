import {Injectable} from '@nestjs/common';
import {emailCredentialsSchema, emailSchema} from '../auth/auth.schemas.js';
import {EMAIL_CODES_PER_IP_ADDRESS, EmailCodesService} from '../auth/email-codes.service.js';
import {ApiException} from '../common/api-error.js';
import {type ErrorCode, STATUS_BY_ERROR_CODE} from '../common/error-codes.js';
import type {RenderedPage} from '../pages/page-responses.js';
import {RateLimiter} from '../rate-limits/rate-limiter.js';
import {type FormContext, renderCodePage, renderDeletedPage, renderEmailPage} from './account-deletion.pages.js';
import type {DeletionForm} from './account-deletion.schemas.js';
import {AccountDeletionService} from './account-deletion.service.js';

const TITLE = 'Delete your account';

const TEXT_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
    email_code_incorrect: "That code isn't right. Check the latest email and try again.",
    email_code_expired: 'That code has expired. Start again to get a new one.',
    mail_unavailable: "We couldn't send the email. Try again in a few minutes.",
    rate_limited: 'You have asked for too many codes. Try again in an hour.',
};

/** Shows the form again for an error that the visitor can act on, and rethrows any other. */
function renderRefusal(renderForm: (context: FormContext) => string, email: string, error: unknown): RenderedPage {
    if (!(error instanceof ApiException && error.code in TEXT_BY_ERROR_CODE)) {
        throw error;
    }
    const html = renderForm({title: TITLE, email, error: TEXT_BY_ERROR_CODE[error.code]});
    return {status: STATUS_BY_ERROR_CODE[error.code], html};
}

/** The web page that deletes an account without the app. Known and unknown addresses get the same pages. */
@Injectable()
export class DeletionPageService {
    constructor(
        private readonly accountDeletionService: AccountDeletionService,
        private readonly emailCodesService: EmailCodesService,
        private readonly rateLimiter: RateLimiter,
    ) {}

    renderStartPage(): string {
        return renderEmailPage({title: TITLE});
    }

    async sendCode(form: DeletionForm, ipAddress: string): Promise<RenderedPage> {
        const {data: email} = emailSchema.safeParse(form.email);
        if (email === undefined) {
            return {status: 400, html: renderEmailPage({...form, title: TITLE, error: 'Enter a valid email address.'})};
        }
        try {
            await this.rateLimiter.countRequest(EMAIL_CODES_PER_IP_ADDRESS, ipAddress);
            await this.emailCodesService.sendCode(email);
        } catch (error) {
            return renderRefusal(renderEmailPage, email, error);
        }
        return {status: 200, html: renderCodePage({title: TITLE, email})};
    }

    async confirmDeletion(form: DeletionForm): Promise<RenderedPage> {
        const {data: credentials} = emailCredentialsSchema.safeParse(form);
        if (credentials === undefined) {
            return {
                status: 400,
                html: renderCodePage({...form, title: TITLE, error: 'Enter the 6 digits of the code.'}),
            };
        }
        const {email} = credentials;
        try {
            await this.emailCodesService.consumeCode(credentials);
        } catch (error) {
            return renderRefusal(renderCodePage, email, error);
        }
        await this.accountDeletionService.deleteAccountByEmail(email);
        return {status: 200, html: renderDeletedPage({title: 'Your account is deleted', email})};
    }
}
