import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

interface CaughtMail {
    email: string;
    subject: string;
    text: string;
}

/** An SMTP server on loopback that keeps what it receives in memory. */
export class MailCatcher {
    mails: CaughtMail[] = [];
    isRejecting = false;

    private readonly server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onRcptTo: (_address, _session, callback) =>
            callback(this.isRejecting ? new Error('mailbox unavailable') : null),
        onData: (stream, {envelope}, callback) => {
            buffer(stream)
                .then(bytes => PostalMime.parse(bytes))
                .then(({subject = '', text = ''}) => {
                    this.mails.push(...envelope.rcptTo.map(({address}) => ({email: address, subject, text})));
                    callback();
                }, callback);
        },
    });

    /** Listens on a free port, and returns the value for `SMTP_URL`. */
    async start(): Promise<string> {
        const listener = this.server.listen(0, '127.0.0.1');
        await once(listener, 'listening');
        return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
    }

    stop(): Promise<void> {
        return new Promise(resolve => this.server.close(resolve));
    }

    reset(): void {
        this.mails = [];
        this.isRejecting = false;
    }

    findLatestCode(email?: string): {email: string; code: string} | undefined {
        const mail = this.mails.findLast(candidate => email === undefined || candidate.email === email);
        const code = mail?.text.match(/\b\d{6}\b/)?.[0];
        return mail && code ? {email: mail.email, code} : undefined;
    }
}
