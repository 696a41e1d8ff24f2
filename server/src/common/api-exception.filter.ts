import {type ArgumentsHost, Catch, type ExceptionFilter} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {sendErrorReply} from './error-responses.js';

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
    catch(error: Error, host: ArgumentsHost): void {
        sendErrorReply(host.switchToHttp().getResponse<FastifyReply>(), error);
    }
}
