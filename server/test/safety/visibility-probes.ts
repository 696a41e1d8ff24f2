import {splitRoute} from './api-routes.js';
import type {Community} from './community.js';

export const STATES = ['blockedByViewer', 'blockingViewer', 'suspended', 'deleted', 'hidden', 'autoHidden'] as const;
export type State = (typeof STATES)[number];

export interface Probe {
    route: string;
    /** Each of these requests must show a trace of the subject while the subject is visible. */
    listPaths(community: Community): string[];
    createBody?(community: Community): object;
    caller?: 'admin';
    /** The states in which the route still shows the subject. */
    exceptions?: State[];
}

const BLOCK_STATES: State[] = ['blockedByViewer', 'blockingViewer'];
const STAFF_SCREEN = {caller: 'admin' as const, exceptions: STATES.filter(state => state !== 'deleted')};
const SUBJECT_TYPES = ['chef', 'dish'];

function listRankingPaths({pastSeasonId}: Community) {
    return ['worldwide', 'regional', 'season', `season&seasonId=${pastSeasonId}`].flatMap(league =>
        SUBJECT_TYPES.map(subject => `/rankings?league=${league}&subject=${subject}`),
    );
}

function listEntryPaths({closedCompetitionId, runningCompetitionId}: Community) {
    return [closedCompetitionId, runningCompetitionId].flatMap(id =>
        ['rank', 'newest', 'votes'].map(sort => `/competitions/${id}/entries?sort=${sort}`),
    );
}

/** For a route whose `{id}` is a dish of the subject. */
function createDishProbe(route: string, overrides: Partial<Probe> = {}): Probe {
    return {route, listPaths: ({oldDish}) => [splitRoute(route).path.replace('{id}', oldDish.id)], ...overrides};
}

/** For a route whose `{id}`, if it has one, is the subject. */
function createUserProbe(route: string, overrides: Partial<Probe> = {}): Probe {
    return {route, listPaths: ({subject}) => [splitRoute(route).path.replace('{id}', subject.id)], ...overrides};
}

/** The requests that change state come last. */
export const PROBES: Probe[] = [
    createUserProbe('GET /users/{id}'),
    createUserProbe('GET /users/{id}/dishes'),
    createUserProbe('GET /users/{id}/awards'),
    ...['followers', 'following'].map(direction => ({
        route: `GET /users/{id}/${direction}`,
        listPaths: ({subject, viewer, bystander}: Community) =>
            [subject, viewer, bystander].map(({id}) => `/users/${id}/${direction}`),
    })),
    createDishProbe('GET /dishes/{id}'),
    createDishProbe('GET /dishes/{id}/rankings'),
    createDishProbe('GET /dishes/{id}/entries'),
    createDishProbe('GET /dishes/{id}/reactions'),
    {
        route: 'GET /dishes/{id}/matchups',
        listPaths: ({viewerDish, oldDish}) => [viewerDish, oldDish].map(({id}) => `/dishes/${id}/matchups`),
    },
    // Public URLs have no viewer to whom a block could apply.
    createDishProbe('GET /share/dishes/{id}', {exceptions: BLOCK_STATES}),
    {route: 'GET /media/{key}/{name}', listPaths: ({oldDish}) => [oldDish.media.url], exceptions: BLOCK_STATES},
    {route: 'GET /rankings', listPaths: listRankingPaths},
    {route: 'GET /competitions', listPaths: () => ['/competitions']},
    {route: 'GET /competitions/{id}', listPaths: ({closedCompetitionId}) => [`/competitions/${closedCompetitionId}`]},
    {route: 'GET /competitions/{id}/entries', listPaths: listEntryPaths},
    {route: 'GET /discover', listPaths: () => SUBJECT_TYPES.map(subject => `/discover?km=10&subject=${subject}`)},
    {
        route: 'GET /discover/search',
        listPaths: () => ['/discover/search?subject=chef&q=quo', '/discover/search?subject=dish&q=zab'],
    },
    createUserProbe('GET /discover/following'),
    createUserProbe('GET /me/bookmarks'),
    createUserProbe('GET /me/votes'),
    createUserProbe('GET /matchups/nearby'),
    createUserProbe('GET /notifications'),
    createUserProbe('GET /threads'),
    {route: 'GET /threads/{id}/messages', listPaths: ({message}) => [`/threads/${message.threadId}/messages`]},
    createUserProbe('GET /moderation/cases', STAFF_SCREEN),
    createUserProbe('GET /moderation/actions', STAFF_SCREEN),
    {
        route: 'GET /admin/competitions/{id}/entries',
        listPaths: ({closedCompetitionId}) => [`/admin/competitions/${closedCompetitionId}/entries?status=active`],
        ...STAFF_SCREEN,
    },
    createUserProbe('POST /votes', {
        createBody: ({pendingMatchupId}) => ({matchupId: pendingMatchupId, choice: 'left'}),
    }),
    {
        route: 'POST /matchups/nearby/{id}/serve',
        listPaths: ({unjudgedMatchupId}) => [`/matchups/nearby/${unjudgedMatchupId}/serve`],
    },
    {
        route: 'GET /matchups/next',
        listPaths: ({runningCompetitionId}) =>
            [runningCompetitionId, 'worldwide', 'regional'].map(pool => `/matchups/next?pool=${pool}`),
    },
    createUserProbe('POST /threads', {createBody: ({subject}) => ({peerId: subject.id})}),
    {
        route: 'PUT /threads/{id}/read',
        listPaths: ({message}) => [`/threads/${message.threadId}/read`],
        createBody: () => ({sequence: 1}),
    },
    createUserProbe('POST /reports', {
        createBody: ({oldDish}) => ({targetType: 'dish', targetId: oldDish.id, reason: 'spam'}),
    }),
    createUserProbe('PUT /users/{id}/follow'),
    createDishProbe('PUT /dishes/{id}/bookmark'),
    createDishProbe('PUT /dishes/{id}/reaction', {createBody: () => ({type: 'beautiful_plating'})}),
    createDishProbe('DELETE /dishes/{id}/reaction'),
    createDishProbe('PATCH /dishes/{id}', {createBody: () => ({story: ''})}),
    createDishProbe('DELETE /dishes/{id}'),
    createUserProbe('PUT /users/{id}/block', {exceptions: ['blockedByViewer']}),
    createUserProbe('GET /me/blocks', {exceptions: ['blockedByViewer']}),
    createUserProbe('GET /me/blocks/{id}/messages', {exceptions: ['blockedByViewer']}),
];

/** Routes whose response holds no member or dish other than the caller's own. */
export const UNPROBED_ROUTES = [
    'POST /admin/competitions',
    'PUT /admin/competitions/{id}',
    'DELETE /admin/competitions/{id}',
    'PUT /admin/entries/{id}/disqualification',
    'DELETE /admin/entries/{id}/disqualification',
    'GET /admin/regions',
    'GET /app-release',
    'POST /auth/email-codes',
    'POST /auth/provider-sessions',
    'GET /auth/providers',
    'GET /auth/providers/{id}/authorization',
    'GET /auth/providers/{id}/callback',
    'POST /auth/providers/{id}/callback',
    'POST /auth/sessions',
    'DELETE /auth/sessions/current',
    'POST /auth/sessions/renewal',
    'GET /community-rules',
    'GET /competitions/{id}/candidates',
    'POST /competitions/{id}/entries',
    'GET /delete-account',
    'POST /delete-account',
    'POST /delete-account/code',
    'POST /dishes',
    'DELETE /dishes/{id}/bookmark',
    'GET /documents/community-rules',
    'GET /documents/privacy-notice',
    'GET /documents/support',
    'DELETE /entries/{id}',
    'GET /health',
    'GET /leagues',
    'DELETE /me',
    'GET /me',
    'PATCH /me',
    'GET /me/entries',
    'GET /me/notification-preferences',
    'PATCH /me/notification-preferences',
    'POST /media/uploads',
    'HEAD /media/uploads/{id}',
    'PUT /media/uploads/{id}',
    'DELETE /media/uploads/{id}',
    'POST /moderation/actions/{id}/undo',
    'POST /moderation/cases/{id}/actions',
    'GET /moderation/summary',
    'PUT /notifications/read',
    'GET /notifications/unread-count',
    'PUT /notifications/{id}/read',
    'GET /privacy',
    'GET /support',
    'GET /threads/unread-count',
    'DELETE /users/{id}/block',
    'DELETE /users/{id}/follow',
    'GET /ws',
];
