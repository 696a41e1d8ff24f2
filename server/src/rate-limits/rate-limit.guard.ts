import {applyDecorators, type CanActivate, type ExecutionContext, Injectable, UseGuards} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import type {AuthenticatedRequest} from '../auth/authenticated-user.js';
import {RateLimiter, type RateLimitRule} from './rate-limiter.js';

const RateLimitMetadata = Reflector.createDecorator<RateLimitRule>();

@Injectable()
class RateLimitGuard implements CanActivate {
    constructor(
        private readonly reflector: Reflector,
        private readonly rateLimiter: RateLimiter,
    ) {}

    async canActivate(context: ExecutionContext): Promise<boolean> {
        const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
        const rule = this.reflector.get(RateLimitMetadata, context.getHandler());
        await this.rateLimiter.countRequest(rule, request.user?.id ?? request.ip);
        return true;
    }
}

/** Limits a route per user, or per IP address when the route is public. */
export function RateLimit(rule: RateLimitRule): MethodDecorator {
    return applyDecorators(RateLimitMetadata(rule), UseGuards(RateLimitGuard));
}
