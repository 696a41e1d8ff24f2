import {type ArgumentsHost, Catch, type ExceptionFilter} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import type {AuthenticatedRequest} from './auth/authenticated-user.js';
import type {SessionsService} from './auth/sessions.service.js';
import {isUnexpectedError, sendErrorReply} from './common/error-responses.js';

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
    constructor(private readonly sessionsService: SessionsService) {}

    async catch(error: Error, host: ArgumentsHost): Promise<void> {
        const context = host.switchToHttp();
        const {user} = context.getRequest<Partial<AuthenticatedRequest>>();
        sendErrorReply(context.getResponse<FastifyReply>(), await this.findCause(error, user?.id));
    }

    /** An account can be deleted after the guard has admitted its request, which then fails on a missing row. */
    private async findCause(error: Error, userId: string | undefined): Promise<Error> {
        if (userId === undefined || !isUnexpectedError(error)) {
            return error;
        }
        return this.sessionsService.assertAccountExists(userId).then(
            () => error,
            (cause: Error) => cause,
        );
    }
}
