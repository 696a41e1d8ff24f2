import {Injectable, Logger} from '@nestjs/common';
import {createTransport, type Transporter} from 'nodemailer';
import {ApiException} from '../common/api-error.js';
import {Config} from '../config/config.js';

/** Shorter than the app's request timeout, so that the member sees the cause. */
const SMTP_TIMEOUT_MS = 10_000;

interface Mail {
    to: string;
    subject: string;
    text: string;
}

@Injectable()
export class Mailer {
    private readonly logger = new Logger(Mailer.name);
    private readonly transporter: Transporter;

    constructor({env}: Config) {
        this.transporter = createTransport(
            {
                url: env.SMTP_URL,
                connectionTimeout: SMTP_TIMEOUT_MS,
                greetingTimeout: SMTP_TIMEOUT_MS,
                socketTimeout: SMTP_TIMEOUT_MS,
            },
            {from: env.MAIL_FROM, replyTo: env.SUPPORT_EMAIL},
        );
    }

    async sendMail(mail: Mail): Promise<void> {
        try {
            await this.transporter.sendMail(mail);
        } catch (error) {
            this.logger.error(error);
            throw new ApiException('mail_unavailable', 'the server at SMTP_URL did not accept the message');
        }
    }
}
