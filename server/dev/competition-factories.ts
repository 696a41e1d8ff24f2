import type {INestApplicationContext} from '@nestjs/common';
import {DateTime} from 'luxon';
import sql from 'sql-template-tag';
import {Clock} from '../src/common/clock.js';
import {CompetitionEditorRepository} from '../src/competitions/competition-editor.repository.js';
import type {CompetitionState} from '../src/competitions/competition-state.js';
import type {CompetitionInput} from '../src/competitions/competitions.schemas.js';
import {Database} from '../src/database/database.js';
import {EntryRanksRepository} from '../src/entries/entry-ranks.repository.js';
import type {Entry} from '../src/entries/entry.entity.js';
import {INITIAL_RATING} from '../src/ratings/elo.js';
import {SeasonsRepository} from '../src/seasons/seasons.repository.js';
import {Factories} from './factories.js';

const DAYS_SINCE_OPENING: Record<CompetitionState, number> = {upcoming: -1, open: 1, voting: 6, closed: 8};

type CompetitionOverrides = Partial<Omit<CompetitionInput, 'scope'>> & {state?: CompetitionState};

interface EnteredDish {
    id: string;
    ownerId: string;
    title: string;
}

interface EntryOverrides extends Partial<Pick<Entry, 'rating' | 'wins' | 'losses' | 'serveCount' | 'createdAt'>> {
    competitionId: string;
    dish?: EnteredDish;
}

/** Creates competitions and entries directly, without checking eligibility. */
export class CompetitionFactories {
    constructor(private readonly app: INestApplicationContext) {}

    /** Lasts seven days. It is worldwide unless it has `regionIds`. */
    async createCompetition({state = 'open', ...overrides}: CompetitionOverrides = {}): Promise<
        CompetitionInput & {id: string}
    > {
        const start = DateTime.fromJSDate(this.app.get(Clock).getNow(), {zone: 'utc'}).minus({
            days: DAYS_SINCE_OPENING[state],
        });
        const input: CompetitionInput = {
            title: 'One-Pan Wonders',
            theme: 'Dinner from a single pan.',
            rules: '',
            prizeText: 'A carbon-steel pan',
            scope: overrides.regionIds ? 'regional' : 'worldwide',
            regionIds: [],
            opensAt: start.toJSDate(),
            votingEndsAt: start.plus({days: 7}).toJSDate(),
            ...overrides,
        };
        const season = await this.app.get(SeasonsRepository).findOrCreateSeason(input.opensAt);
        const {id} = await this.app.get(CompetitionEditorRepository).insertCompetition(input, season.id);
        return {...input, id};
    }

    /** Without `dish` the entry gets a new dish and owner. */
    async createEntry(overrides: EntryOverrides): Promise<{id: string; dish: EnteredDish}> {
        const {competitionId, rating = INITIAL_RATING, wins = 0, losses = 0, serveCount = 0} = overrides;
        const dish = overrides.dish ?? (await new Factories(this.app).createDish());
        const createdAt = overrides.createdAt ?? this.app.get(Clock).getNow();
        const {id} = await this.app.get(Database).queryRow<{id: string}>(sql`
            INSERT INTO entries (competition_id, dish_id, owner_id, region_id, rating, wins, losses, serve_count, created_at)
            SELECT ${competitionId}, ${dish.id}, id, region_id, ${rating}, ${wins}, ${losses}, ${serveCount}, ${createdAt}
            FROM users WHERE id = ${dish.ownerId}
            RETURNING id`);
        await this.app.get(EntryRanksRepository).resetPreviousRank(id);
        return {id, dish};
    }
}
