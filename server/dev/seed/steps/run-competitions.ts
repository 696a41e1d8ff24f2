import {minBy, range} from 'es-toolkit';
import {Clock} from '../../../src/common/clock.js';
import {DAY_MS} from '../../../src/common/time.js';
import {CompetitionEditorService} from '../../../src/competitions/competition-editor.service.js';
import {competitionInputSchema, type CompetitionResponse} from '../../../src/competitions/competitions.schemas.js';
import {CompetitionsService} from '../../../src/competitions/competitions.service.js';
import {EntrySubmissionService} from '../../../src/entries/entry-submission.service.js';
import {Jobs} from '../../../src/jobs/jobs.js';
import {getSeededUser, type SeedContext, type SeededDish, type SeededUser, TEST_COOK_EMAIL} from '../seed-context.js';
import {castVotes} from './cast-votes.js';

import competitionData from '../data/competitions.json' with {type: 'json'};

const ADMIN_EMAIL = 'admin@cloche.test';
const DAILY_VOTER_COUNT = 4;
const VOTES_PER_VOTER = 4;

export async function createCompetitions(context: SeedContext): Promise<void> {
    const admin = getSeededUser(context, ADMIN_EMAIL);
    for (const {daysAgo, ...fields} of competitionData) {
        const start = context.endsAt.minus({days: daysAgo}).startOf('hour');
        const input = competitionInputSchema.parse({
            ...fields,
            scope: fields.regionIds ? 'regional' : 'worldwide',
            opensAt: start.toISO(),
            votingEndsAt: start.plus({weeks: 1}).toISO(),
        });
        await context.app.get(CompetitionEditorService).createCompetition(admin.id, input);
    }
}

async function listRunningCompetitions({app}: SeedContext, viewer: SeededUser): Promise<CompetitionResponse[]> {
    const query = {filter: 'running', limit: competitionData.length} as const;
    return (await app.get(CompetitionsService).listCompetitions(viewer.id, query)).items;
}

/** A dish enters only one competition, so that no two have the same cover. The test cook leaves one open to try. */
function selectCompetition({owner}: SeededDish, eligible: CompetitionResponse[]): CompetitionResponse | undefined {
    return owner.email === TEST_COOK_EMAIL ? eligible[0] : minBy(eligible, ({entryCount}) => entryCount);
}

async function enterNewDishes(context: SeedContext): Promise<void> {
    const {app, dishes} = context;
    const nowMs = app.get(Clock).getNow().getTime();
    for (const dish of dishes.filter(({postedAt}) => nowMs - postedAt.getTime() < DAY_MS)) {
        const running = await listRunningCompetitions(context, dish.owner);
        const eligible = running.filter(({refusalCode, opensAt}) => refusalCode === null && opensAt <= dish.postedAt);
        const competition = selectCompetition(dish, eligible);
        if (competition) {
            await app.get(EntrySubmissionService).enterDish(dish.owner.id, competition.id, dish.id);
        }
    }
}

export async function runCompetitionDay(context: SeedContext): Promise<void> {
    const {app, random, users} = context;
    await app.get(Jobs).runJob('advance-competitions');
    await enterNewDishes(context);
    const possibleVoters = users.filter(user => user.email !== TEST_COOK_EMAIL);
    for (const {id} of await listRunningCompetitions(context, getSeededUser(context, ADMIN_EMAIL))) {
        const voters = new Set(range(DAILY_VOTER_COUNT).map(() => random.pickItem(possibleVoters)));
        await Promise.all([...voters].map(voter => castVotes(context, voter, id, VOTES_PER_VOTER)));
    }
    await app.get(Jobs).runJob('send-rank-alerts');
}
