import type {ApiClient} from './api-client.js';
import type {TestServer} from './test-server.js';

export const SUSPENSION_REASON = 'Posting photos from a menu';

export function postReport(api: ApiClient, targetType: string, targetId: string, overrides = {}) {
    return api.post('/reports', {targetType, targetId, reason: 'spam', note: '', ...overrides});
}

/** Files one report each from `reporterCount` new users, and returns their clients. */
export async function addReports(server: TestServer, targetType: string, targetId: string, reporterCount = 1) {
    const reporters: ApiClient[] = [];
    for (let index = 0; index < reporterCount; index += 1) {
        const reporter = await server.createClient();
        await postReport(reporter, targetType, targetId);
        reporters.push(reporter);
    }
    return reporters;
}

export function createModerator(server: TestServer, role: 'moderator' | 'admin' = 'moderator') {
    return server.createClient({role});
}

export function listOpenCases(moderator: ApiClient) {
    return moderator.getAllItems('/moderation/cases');
}

export function postAction(moderator: ApiClient, caseId: string, type: string) {
    return moderator.post(`/moderation/cases/${caseId}/actions`, {type, reason: SUSPENSION_REASON});
}

export async function resolveFirstCase(moderator: ApiClient, type: string) {
    const [firstCase] = await listOpenCases(moderator);
    return postAction(moderator, firstCase.id, type);
}

export async function undoLatestAction(moderator: ApiClient) {
    const [action] = await moderator.getAllItems('/moderation/actions');
    return moderator.post(`/moderation/actions/${action.id}/undo`);
}
