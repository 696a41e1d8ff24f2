import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import {type CompetitionSchedule, getEntriesCloseAt} from './competition-state.js';
import type {CompetitionInput, RegionList} from './competitions.schemas.js';

interface EntryConflicts {
    hasEarlierDish: boolean;
    hasLaterEntry: boolean;
    hasExcludedRegion: boolean;
}

@Injectable()
export class CompetitionEditorRepository {
    constructor(private readonly database: Database) {}

    findRegions(): Promise<RegionList['regions']> {
        return this.database.queryRows(sql`SELECT id, name, country FROM regions ORDER BY name, country`);
    }

    countRegions(regionIds: string[]): Promise<number> {
        return this.database.execute(sql`SELECT FROM regions WHERE id = ANY (${regionIds})`);
    }

    /** Blocks new entries and votes until the transaction ends. */
    lockCompetition(competitionId: string): Promise<CompetitionSchedule | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT opens_at, voting_ends_at, finalized_at FROM competitions WHERE id = ${competitionId} FOR NO KEY UPDATE`);
    }

    findEntryConflicts(competitionId: string, input: CompetitionInput): Promise<EntryConflicts> {
        return this.database.queryRow(sql`
            SELECT count(*) FILTER (WHERE dish.created_at < ${input.opensAt}) > 0 AS has_earlier_dish,
                count(*) FILTER (WHERE entry.created_at >= ${getEntriesCloseAt(input.votingEndsAt)}) > 0 AS has_later_entry,
                count(*) FILTER (WHERE entry.region_id IS NULL OR entry.region_id <> ALL (${input.regionIds})) > 0
                    AND ${input.scope === 'regional'} AS has_excluded_region
            FROM entries entry JOIN dishes dish ON dish.id = entry.dish_id
            WHERE entry.competition_id = ${competitionId} AND entry.status <> 'withdrawn'`);
    }

    insertCompetition(input: CompetitionInput, seasonId: string): Promise<{id: string}> {
        return this.database.queryRow(sql`
            INSERT INTO competitions (title, theme, rules, prize_text, scope, region_ids, opens_at, voting_ends_at, season_id)
            VALUES (
                ${input.title}, ${input.theme}, ${input.rules}, ${input.prizeText}, ${input.scope}, ${input.regionIds},
                ${input.opensAt}, ${input.votingEndsAt}, ${seasonId}
            )
            RETURNING id`);
    }

    async updateCompetition(competitionId: string, input: CompetitionInput, seasonId: string): Promise<void> {
        await this.database.execute(sql`
            UPDATE competitions SET
                title = ${input.title}, theme = ${input.theme}, rules = ${input.rules}, prize_text = ${input.prizeText},
                scope = ${input.scope}, region_ids = ${input.regionIds},
                opens_at = ${input.opensAt}, voting_ends_at = ${input.votingEndsAt}, season_id = ${seasonId}
            WHERE id = ${competitionId}`);
    }

    /** A competition that was postponed after opening can have matchups, whose results stand. */
    async deleteCompetition(competitionId: string): Promise<void> {
        await this.database.execute(
            sql`UPDATE matchups SET competition_id = NULL WHERE competition_id = ${competitionId}`,
        );
        await this.database.execute(sql`DELETE FROM competitions WHERE id = ${competitionId}`);
    }
}
