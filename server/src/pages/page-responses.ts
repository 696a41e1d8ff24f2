import {applyDecorators, Header} from '@nestjs/common';
import {ApiProduces, ApiResponse} from '@nestjs/swagger';
import type {FastifyReply} from 'fastify';

const CONTENT_SECURITY_POLICY =
    "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

export interface RenderedPage {
    status: number;
    html: string;
}

/** For a route that returns the output of `compilePage`. */
export function RespondWithPage(): MethodDecorator {
    return applyDecorators(
        Header('Content-Type', 'text/html; charset=utf-8'),
        Header('Content-Security-Policy', CONTENT_SECURITY_POLICY),
        Header('Cache-Control', 'no-store'),
        ApiProduces('text/html', 'application/json'),
        ApiResponse({status: 200}),
    );
}

/** For a page whose status depends on the outcome. */
export async function sendPage(reply: FastifyReply, {status, html}: RenderedPage): Promise<void> {
    await reply.status(status).send(html);
}
