import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {CompetitionFactories} from '../../dev/competition-factories.js';
import type {TestUser} from '../../dev/factories.js';
import {SessionsService} from '../../src/auth/sessions.service.js';
import {MessagesService} from '../../src/messages/messages.service.js';
import {TAKE_SNAPSHOT_JOB} from '../../src/rankings/snapshots.service.js';
import {FINALIZE_SEASONS_JOB} from '../../src/seasons/seasons.service.js';
import type {ApiClient} from '../support/api-client.js';
import {PORTLAND_OREGON} from '../support/cities.js';
import {postReport, resolveFirstCase} from '../support/moderation.js';
import type {TestServer} from '../support/test-server.js';
import {createUpload, generatePhoto, getMediaKey, postPhotoDish, putChunk, uploadContent} from '../support/uploads.js';
import {castVote, getMatchup} from '../support/voting.js';

/** Every text that the subject writes contains one of these words. */
export const USER_MARKER = 'quokka';
export const DISH_MARKER = 'zabaglione';

type Member = TestUser & {api: ApiClient};
export type Community = Awaited<ReturnType<typeof createCommunity>>;

function createOregonMember(server: TestServer, overrides = {}): Promise<Member> {
    return server.createUserWithClient({cityId: PORTLAND_OREGON, ...overrides});
}

async function postSubjectDish({api}: Member, title: string) {
    const recipe = {ingredients: `${DISH_MARKER} eggs`, method: `Whisk the ${DISH_MARKER}`};
    const {body} = await postPhotoDish(api, undefined, {title: `${DISH_MARKER} ${title}`, story: DISH_MARKER, recipe});
    return {...body, ownerId: body.owner.id};
}

/** The subject's dishes win wherever they appear. */
async function voteOnAllMatchups({api}: Member) {
    for (let matchup = await getMatchup(api); matchup !== null; matchup = await getMatchup(api)) {
        await castVote(api, matchup, matchup.right.title.includes(DISH_MARKER) ? matchup.right.title : undefined);
    }
}

async function createCompetition(server: TestServer, dishes: {id: string; ownerId: string; title: string}[]) {
    const factories = new CompetitionFactories(server.app);
    const {id} = await factories.createCompetition();
    for (const dish of dishes) {
        await factories.createEntry({competitionId: id, dish});
    }
    return id;
}

async function findNearbyMatchupId({api}: Member, titles: string[]): Promise<string> {
    const matchups = await api.getAllItems('/matchups/nearby');
    return matchups.find(({left, right}) => titles.includes(left.title) && titles.includes(right.title)).id;
}

async function sendMessage({app}: TestServer, {token}: Member, recipient: Member, body: string) {
    const sender = await app.get(SessionsService).authenticateToken(token);
    return app.get(MessagesService).sendMessage(sender, {clientId: randomUUID(), recipientId: recipient.id, body});
}

/**
 * A subject who has used every feature together with a viewer and a bystander: one dish won a closed competition in a
 * finished season, and another is in a running competition.
 */
export async function createCommunity(server: TestServer) {
    server.clock.setTime('2030-06-25T12:00:00Z');
    await server.database.execute(sql`UPDATE regions SET min_members = 1 WHERE id = 'US.OR'`);
    const subjectProfile = {email: `${USER_MARKER}@cloche.test`, displayName: USER_MARKER, bio: `${USER_MARKER} bio`};
    const subject = await createOregonMember(server, subjectProfile);
    const [viewer, bystander, voter] = [
        await createOregonMember(server),
        await createOregonMember(server),
        await createOregonMember(server),
    ];
    const admin = await createOregonMember(server, {role: 'admin'});
    const avatarUploadId = await uploadContent(subject.api, await generatePhoto());
    const {avatarUrl} = (await subject.api.patch('/me', {avatarUploadId})).body;

    const oldDish = await postSubjectDish(subject, 'in June');
    const viewerDish = await server.factories.createDish({ownerId: viewer.id});
    const bystanderDish = await server.factories.createDish({ownerId: bystander.id});
    const closedCompetitionId = await createCompetition(server, [oldDish, viewerDish, bystanderDish]);
    for (const member of [voter, viewer, subject]) {
        await voteOnAllMatchups(member);
    }

    server.clock.setTime('2030-07-03T12:00:00Z');
    for (const jobName of [FINALIZE_SEASONS_JOB, TAKE_SNAPSHOT_JOB, 'advance-competitions']) {
        await server.runJob(jobName);
    }
    const newDish = await postSubjectDish(subject, 'in July');
    const pendingMatchup = await getMatchup(viewer.api);
    const newBystanderDish = await server.factories.createDish({ownerId: bystander.id});
    // Leaves the viewer an unjudged pair for each pool, and one for Nearby matchups.
    const nearbyDish = await server.factories.createDish({ownerId: bystander.id});
    await voteOnAllMatchups(voter);
    const runningCompetitionId = await createCompetition(server, [newDish, newBystanderDish]);

    for (const member of [viewer, bystander]) {
        await member.api.put(`/users/${subject.id}/follow`);
        await subject.api.put(`/users/${member.id}/follow`);
    }
    await viewer.api.put(`/dishes/${oldDish.id}/bookmark`);
    await viewer.api.put(`/dishes/${oldDish.id}/reaction`, {type: 'beautiful_plating'});
    await sendMessage(server, viewer, subject, 'How did you make it?');
    const message = await sendMessage(server, subject, viewer, `A ${USER_MARKER} never tells`);
    const partialUploadId = await createUpload(subject.api, 100);
    await putChunk(subject.api, partialUploadId, 0, new Uint8Array(50));

    await postReport(voter.api, 'dish', oldDish.id);
    await resolveFirstCase(admin.api, 'dismiss');
    await postReport(voter.api, 'user', subject.id);
    await postReport(subject.api, 'dish', bystanderDish.id, {note: `${USER_MARKER} note`});
    await server.runQueuedJobs();

    return {
        subject,
        viewer,
        bystander,
        admin,
        avatarUrl,
        oldDish,
        newDish,
        viewerDish,
        bystanderDish,
        closedCompetitionId,
        runningCompetitionId,
        message,
        pastSeasonId: (await viewer.api.get('/leagues')).body.pastSeasons[0].id,
        pendingMatchupId: pendingMatchup.id,
        unjudgedMatchupId: await findNearbyMatchupId(viewer, [oldDish.title, nearbyDish.title]),
        dishIdentifiers: [oldDish, newDish].flatMap(dish => [dish.id, getMediaKey(dish.media.url)]) as string[],
        userIdentifiers: [subject.id, getMediaKey(avatarUrl), message.threadId, partialUploadId] as string[],
    };
}
