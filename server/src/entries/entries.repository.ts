import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {isCompetitionRunning} from '../competitions/competitions.sql.js';
import {Database} from '../database/database.js';
import type {CandidateDish, EligibilityContext} from './eligibility.js';
import {selectEligibilityContext} from './entries.sql.js';
import type {EntryRefusal} from './entry-refusal.entity.js';
import type {EntryStatusInputs} from './entry-status.js';
import type {Entry, EntryStatus} from './entry.entity.js';

export interface EntryKeys {
    id: string;
    competitionId: string;
    dishId: string;
    ownerId: string;
}

export type LockedEntry = EntryKeys & EntryStatusInputs;
type NewEntry = Omit<EntryKeys, 'id'> & Pick<Entry, 'regionId' | 'status' | 'createdAt'>;

/** Callers of the methods that lock or write hold the chef lock of the entry's owner. */
@Injectable()
export class EntriesRepository {
    constructor(private readonly database: Database) {}

    /** The share lock keeps the competition from being edited or finalized until the transaction ends. */
    lockEligibilityContext(competitionId: string, ownerId: string): Promise<EligibilityContext | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT ${selectEligibilityContext(ownerId)} FROM competitions competition
            WHERE id = ${competitionId} FOR SHARE OF competition`);
    }

    findEligibilityContext(competitionId: string, ownerId: string): Promise<EligibilityContext | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT ${selectEligibilityContext(ownerId)} FROM competitions competition WHERE id = ${competitionId}`);
    }

    findOwnDish(dishId: string, ownerId: string): Promise<CandidateDish | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT id, status, created_at FROM dishes
            WHERE id = ${dishId} AND owner_id = ${ownerId} AND status <> 'deleted'`);
    }

    /** Restores the owner's withdrawn entry if it has the same dish, and replaces it otherwise. Returns the id. */
    async saveEntry({competitionId, dishId, ownerId, regionId, status, createdAt}: NewEntry): Promise<string> {
        await this.database.execute(sql`
            DELETE FROM entries
            WHERE owner_id = ${ownerId} AND competition_id = ${competitionId}
                AND status = 'withdrawn' AND dish_id IS DISTINCT FROM ${dishId}`);
        const {id} = await this.database.queryRow<{id: string}>(sql`
            INSERT INTO entries (competition_id, dish_id, owner_id, region_id, status, created_at)
            VALUES (${competitionId}, ${dishId}, ${ownerId}, ${regionId}, ${status}, ${createdAt})
            ON CONFLICT (owner_id, competition_id) DO UPDATE SET status = excluded.status, region_id = excluded.region_id
            RETURNING id`);
        return id;
    }

    async insertRefusal({dishId, competitionId, code}: EntryRefusal): Promise<void> {
        await this.database.execute(sql`
            INSERT INTO entry_refusals (dish_id, competition_id, code) VALUES (${dishId}, ${competitionId}, ${code})`);
    }

    async findOwnerId(entryId: string): Promise<string | null> {
        const entry = await this.database.queryOptionalRow<Pick<Entry, 'ownerId'>>(sql`
            SELECT owner_id FROM entries WHERE id = ${entryId}`);
        return entry?.ownerId ?? null;
    }

    /** The share lock makes finalizing a competition wait, or this transaction see the competition as closed. */
    lockEntriesOfOwner(ownerId: string, now: Date): Promise<LockedEntry[]> {
        return this.database.queryRows(sql`
            SELECT entry.id, entry.competition_id, entry.dish_id, entry.owner_id, entry.status,
                entry.disqualification_reason, dish.status AS dish_status, dish.is_under_review,
                owner.status AS owner_status, ${isCompetitionRunning('competition', now)} AS is_competition_running
            FROM entries entry
            JOIN competitions competition ON competition.id = entry.competition_id
            JOIN dishes dish ON dish.id = entry.dish_id
            JOIN users owner ON owner.id = entry.owner_id
            WHERE entry.owner_id = ${ownerId}
            ORDER BY competition.id FOR SHARE OF competition`);
    }

    async updateStatus(entryId: string, status: EntryStatus): Promise<void> {
        await this.database.execute(sql`UPDATE entries SET status = ${status} WHERE id = ${entryId}`);
    }

    async updateDisqualificationReason(entryId: string, reason: string | null): Promise<void> {
        await this.database.execute(sql`UPDATE entries SET disqualification_reason = ${reason} WHERE id = ${entryId}`);
    }
}
