import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {addReports, listOpenCases, postAction} from '../support/moderation.js';
import {TestServer} from '../support/test-server.js';
import {API_ROUTES, splitRoute} from './api-routes.js';
import {type Community, createCommunity, DISH_MARKER, USER_MARKER} from './community.js';
import {type Probe, PROBES, type State, STATES, UNPROBED_ROUTES} from './visibility-probes.js';

const SETUP_TIMEOUT_MS = 60_000;
const server = new TestServer();
let community: Community;

beforeAll(() => server.start({}));
afterAll(() => server.stop());

async function resolveCases(type: string, targetType: string) {
    const {admin, subject} = community;
    for (const {id, target} of await listOpenCases(admin.api)) {
        if (target.owner.id === subject.id && target.type === targetType) {
            await postAction(admin.api, id, type);
        }
    }
}

async function reportDishes() {
    await addReports(server, 'dish', community.oldDish.id, 3);
    await addReports(server, 'dish', community.newDish.id, 3);
}

const ENTER_STATE: Record<State, () => Promise<unknown>> = {
    blockedByViewer: () => community.viewer.api.put(`/users/${community.subject.id}/block`),
    blockingViewer: () => community.subject.api.put(`/users/${community.viewer.id}/block`),
    // Sets the status alone, because Suspend user also masks the reported profile, which would cover a leak.
    suspended: () => server.factories.setUserStatus(community.subject.id, 'suspended'),
    deleted: () => community.subject.api.delete('/me'),
    autoHidden: reportDishes,
    async hidden() {
        await reportDishes();
        await resolveCases('hide', 'dish');
    },
};

async function resetCommunity() {
    await server.reset();
    community = await createCommunity(server);
}

function replaceAll(text: string, replacements: [string, string][]) {
    return replacements.reduce((result, [from, to]) => result.replaceAll(from, to), text);
}

/** Returns an id of the same format that does not exist. */
function createUnknownId(id: string) {
    return id.slice(0, -8) + '0'.repeat(8);
}

async function sendProbe(probe: Probe, request: string) {
    const [path, body] = JSON.parse(request);
    const {api} = community[probe.caller ?? 'viewer'];
    const response = await api.sendRequest(splitRoute(probe.route).method, path, body ?? undefined);
    expect(response.status).toBeLessThan(500);
    return JSON.stringify([response.status, response.body]);
}

/**
 * A trace is a text or an id of the subject in the response. For a request that names one of these ids, it is also any
 * difference from the response for an id that does not exist.
 */
async function findTraces(probe: Probe, path: string, isDishOnly = false) {
    const ids = [...community.dishIdentifiers, ...(isDishOnly ? [] : community.userIdentifiers)];
    const request = JSON.stringify([path, probe.createBody?.(community)]);
    const replacements = ids
        .filter(id => request.includes(id))
        .map((id): [string, string] => [id, createUnknownId(id)]);

    const response = replaceAll(await sendProbe(probe, request), replacements);
    const traces = [...ids, DISH_MARKER, ...(isDishOnly ? [] : [USER_MARKER])].filter(text => response.includes(text));
    if (replacements.length > 0 && response !== (await sendProbe(probe, replaceAll(request, replacements)))) {
        traces.push(`response differs from that for an unknown id: ${response.slice(0, 300)}`);
    }
    return traces.map(trace => `${path}: ${trace}`);
}

it('probes or exempts every route', () => {
    expect([...PROBES.map(({route}) => route), ...UNPROBED_ROUTES].toSorted()).toEqual(API_ROUTES.toSorted());
});

describe('while the subject is visible', () => {
    beforeAll(resetCommunity, SETUP_TIMEOUT_MS);

    it.each(PROBES)('$route shows a trace', async probe => {
        for (const path of probe.listPaths(community)) {
            expect(await findTraces(probe, path), path).not.toEqual([]);
        }
    });
});

describe.each(STATES)('in state %s', state => {
    beforeAll(async () => {
        await resetCommunity();
        await ENTER_STATE[state]();
    }, SETUP_TIMEOUT_MS);

    it.each(PROBES.filter(({exceptions}) => !exceptions?.includes(state)))('$route shows no trace', async probe => {
        for (const path of probe.listPaths(community)) {
            expect(await findTraces(probe, path, state === 'hidden' || state === 'autoHidden')).toEqual([]);
        }
    });
});
