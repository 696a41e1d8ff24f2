import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import type {UserOverrides} from '../../dev/factories.js';
import {setUpTestServer} from '../support/test-server.js';
import {API_ROUTES, splitRoute} from './api-routes.js';

const server = setUpTestServer();

const CALLERS: Record<string, UserOverrides | null> = {
    anonymous: null,
    suspended: {status: 'suspended'},
    suspendedAdmin: {status: 'suspended', role: 'admin'},
    member: {},
    moderator: {role: 'moderator'},
    admin: {role: 'admin'},
};

const ADMITTED = 'admitted';

const ACCESS_LEVELS = [
    {
        name: 'everyone',
        refusals: {},
        routes: [
            'GET /health',
            'GET /app-release',
            'POST /auth/email-codes',
            'POST /auth/sessions',
            'GET /auth/providers',
            'GET /auth/providers/{id}/authorization',
            'GET /auth/providers/{id}/callback',
            'POST /auth/providers/{id}/callback',
            'POST /auth/provider-sessions',
            'GET /media/{key}/{name}',
            'GET /share/dishes/{id}',
            'GET /documents/community-rules',
            'GET /documents/privacy-notice',
            'GET /documents/support',
            'GET /community-rules',
            'GET /privacy',
            'GET /support',
            'GET /delete-account',
            'POST /delete-account',
            'POST /delete-account/code',
        ],
    },
    {
        name: 'signed-in users',
        refusals: {anonymous: 401},
        routes: [
            'DELETE /auth/sessions/current',
            'POST /auth/sessions/renewal',
            'GET /competitions',
            'GET /competitions/{id}',
            'GET /competitions/{id}/candidates',
            'GET /competitions/{id}/entries',
            'GET /discover',
            'GET /discover/following',
            'GET /discover/search',
            'GET /dishes/{id}',
            'DELETE /dishes/{id}',
            'PUT /dishes/{id}/bookmark',
            'DELETE /dishes/{id}/bookmark',
            'GET /dishes/{id}/entries',
            'GET /dishes/{id}/matchups',
            'GET /dishes/{id}/rankings',
            'DELETE /dishes/{id}/reaction',
            'GET /dishes/{id}/reactions',
            'DELETE /entries/{id}',
            'GET /leagues',
            'GET /matchups/nearby',
            'DELETE /me',
            'GET /me',
            'PATCH /me',
            'GET /me/blocks',
            'GET /me/blocks/{id}/messages',
            'GET /me/bookmarks',
            'GET /me/entries',
            'GET /me/notification-preferences',
            'PATCH /me/notification-preferences',
            'GET /me/votes',
            'HEAD /media/uploads/{id}',
            'DELETE /media/uploads/{id}',
            'GET /notifications',
            'PUT /notifications/read',
            'GET /notifications/unread-count',
            'PUT /notifications/{id}/read',
            'GET /rankings',
            'POST /reports',
            'GET /threads',
            'POST /threads',
            'GET /threads/unread-count',
            'GET /threads/{id}/messages',
            'PUT /threads/{id}/read',
            'GET /users/{id}',
            'GET /users/{id}/awards',
            'PUT /users/{id}/block',
            'DELETE /users/{id}/block',
            'GET /users/{id}/dishes',
            'DELETE /users/{id}/follow',
            'GET /users/{id}/followers',
            'GET /users/{id}/following',
            'GET /ws',
        ],
    },
    {
        name: 'users who are not suspended',
        refusals: {anonymous: 401, suspended: 403, suspendedAdmin: 403},
        routes: [
            'POST /media/uploads',
            'PUT /media/uploads/{id}',
            'POST /dishes',
            'PATCH /dishes/{id}',
            'POST /competitions/{id}/entries',
            'GET /matchups/next',
            'POST /matchups/nearby/{id}/serve',
            'POST /votes',
            'PUT /dishes/{id}/reaction',
            'PUT /users/{id}/follow',
        ],
    },
    {
        name: 'moderators and admins',
        refusals: {anonymous: 401, suspended: 403, suspendedAdmin: 403, member: 403},
        routes: [
            'GET /moderation/summary',
            'GET /moderation/cases',
            'POST /moderation/cases/{id}/actions',
            'GET /moderation/actions',
            'POST /moderation/actions/{id}/undo',
        ],
    },
    {
        name: 'admins',
        refusals: {anonymous: 401, suspended: 403, suspendedAdmin: 403, member: 403, moderator: 403},
        routes: [
            'GET /admin/competitions/{id}/entries',
            'PUT /admin/entries/{id}/disqualification',
            'DELETE /admin/entries/{id}/disqualification',
            'GET /admin/regions',
            'POST /admin/competitions',
            'PUT /admin/competitions/{id}',
            'DELETE /admin/competitions/{id}',
        ],
    },
];

/** The guard runs before validation, so a request with an unknown id and no body shows whether it admits a caller. */
async function getOutcome(route: string, caller: UserOverrides | null) {
    const {method, path} = splitRoute(route);
    const api = server.getClient(caller ? await server.factories.createUser(caller) : undefined);
    const {status} = await api.sendRequest(method, path.replaceAll(/{\w+}/g, randomUUID()));
    return status === 401 || status === 403 || status >= 500 ? status : ADMITTED;
}

it('has an access level for every route', () => {
    expect(ACCESS_LEVELS.flatMap(({routes}) => routes).toSorted()).toEqual(API_ROUTES.toSorted());
});

describe.each(ACCESS_LEVELS)('admits $name', ({refusals, routes}) => {
    it.each(routes)('to %s', async route => {
        const outcomes = await Promise.all(
            Object.entries(CALLERS).map(async ([name, caller]) => [name, await getOutcome(route, caller)]),
        );

        expect(outcomes).toEqual(Object.keys(CALLERS).map(name => [name, refusals[name] ?? ADMITTED]));
    });
});
