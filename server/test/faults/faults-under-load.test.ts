import {randomBytes, randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {expect, it, vi} from 'vitest';
import {ApiClient, type ApiResponse} from '../support/api-client.js';
import {startServerProcess} from '../support/server-process.js';
import {connectSocket} from '../support/socket-client.js';
import {setUpTestServer} from '../support/test-server.js';
import {createUpload, putChunk, readUploadContent} from '../support/uploads.js';
import {castVote} from '../support/voting.js';
import {createFaultInjector} from './fault-injector.js';

const CLIENT_COUNT = 3;
const WRITES_PER_CLIENT = 20;
const CHUNK_BYTES = 1000;
const RETRY_OPTIONS = {timeout: 60_000, interval: 20};

const server = setUpTestServer({LOG_LEVEL: 'silent'});

/** Clients that repeat a write until it is acknowledged, through a load balancer without sticky routing. */
class Workload {
    readonly statuses = new Set<number>();
    acknowledgedCount = 0;
    private requestCount = 0;

    constructor(private readonly urls: string[]) {}

    async castVotes(user) {
        const matchupIds = [];
        for (let index = 0; index < WRITES_PER_CLIENT; index += 1) {
            const {matchup} = (await this.sendWithRetry(user, api => api.get('/matchups/next'))).body;
            await this.sendWithRetry(user, api => castVote(api, matchup));
            matchupIds.push(matchup.id);
            this.acknowledgedCount += 1;
        }
        return matchupIds;
    }

    async sendMessages(user, recipient) {
        let client;
        for (let index = 0; index < WRITES_PER_CLIENT; index += 1) {
            const clientId = randomUUID();
            await vi.waitFor(async () => {
                if (!client || client.socket.readyState !== client.socket.OPEN) {
                    client = await connectSocket({url: this.getNextUrl()}, user);
                }
                const answer = client.sendMessage(recipient, String(index), clientId);
                expect(await Promise.race([answer, client.closeCode])).toMatchObject({type: 'ack'});
            }, RETRY_OPTIONS);
            this.acknowledgedCount += 1;
        }
    }

    async sendChunks(user, uploadId: string, content: Buffer) {
        let offset = 0;
        while (offset < content.length) {
            const chunk = content.subarray(offset, offset + CHUNK_BYTES);
            const {headers} = await this.sendWithRetry(user, api => putChunk(api, uploadId, offset, chunk));
            offset = Number(headers.get('upload-offset'));
            this.acknowledgedCount += 1;
        }
    }

    private getNextUrl() {
        this.requestCount += 1;
        return this.urls[this.requestCount % this.urls.length];
    }

    private sendWithRetry(user, sendRequest: (api: ApiClient) => Promise<ApiResponse>) {
        return vi.waitFor(async () => {
            const response = await sendRequest(new ApiClient(this.getNextUrl(), user.token));
            this.statuses.add(response.status);
            expect(response.status).toBeLessThan(500);
            return response;
        }, RETRY_OPTIONS);
    }
}

async function createUserWithUpload() {
    const user = await server.factories.createUser();
    const content = randomBytes(WRITES_PER_CLIENT * CHUNK_BYTES);
    return {user, content, uploadId: await createUpload(server.getClient(user), content.length)};
}

it('stores every acknowledged vote, message and chunk exactly once', {timeout: 180_000}, async () => {
    server.clock.resetTime();
    const injector = await createFaultInjector(server);
    const recipient = await server.factories.createUser();
    await Promise.all(range(10).map(() => server.factories.createDish()));
    const clients = await Promise.all(range(CLIENT_COUNT).map(createUserWithUpload));
    const instance = await startServerProcess(server);
    const workload = new Workload([server.url, instance.url]);

    async function causeFaults() {
        const dropConnections = () => injector.terminateConnections();
        const faults = [dropConnections, dropConnections, () => instance.stopProcess('SIGKILL'), dropConnections];
        for (const [index, causeFault] of faults.entries()) {
            await vi.waitUntil(() => workload.acknowledgedCount >= (index + 1) * 30, {...RETRY_OPTIONS, interval: 1});
            await causeFault();
        }
    }

    const [matchupIds] = await Promise.all([
        Promise.all(clients.map(({user}) => workload.castVotes(user))),
        ...clients.map(({user}) => workload.sendMessages(user, recipient)),
        ...clients.map(({user, uploadId, content}) => workload.sendChunks(user, uploadId, content)),
        causeFaults(),
    ]);

    const voteCount = CLIENT_COUNT * WRITES_PER_CLIENT;
    const votes = await injector.queryRows('SELECT matchup_id FROM votes');
    const [totals] = await injector.queryRows(
        'SELECT sum(wins)::int AS wins, sum(losses)::int AS losses, avg(rating) AS rating FROM dishes',
    );
    expect(workload.statuses).not.toContain(500);
    expect(votes).toHaveLength(voteCount);
    expect(new Set(votes.map(vote => vote.matchup_id))).toEqual(new Set(matchupIds.flat()));
    expect(totals).toEqual({wins: voteCount, losses: voteCount, rating: expect.closeTo(1500)});
    for (const {user, uploadId, content} of clients) {
        const messages = await injector.queryRows('SELECT body FROM messages WHERE sender_id = $1 ORDER BY sequence', [
            user.id,
        ]);
        expect(messages.map(({body}) => Number(body))).toEqual(range(WRITES_PER_CLIENT));
        expect(await readUploadContent(server, user.id, uploadId)).toEqual(content);
    }
});
