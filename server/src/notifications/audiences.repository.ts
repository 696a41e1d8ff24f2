import {Injectable} from '@nestjs/common';
import sql, {type Sql} from 'sql-template-tag';
import {Database} from '../database/database.js';

export interface AudienceBatch {
    competitionId: string;
    afterUserId: string;
    limit: number;
}

/** The recipients of a competition's notifications, in batches ordered by id. */
@Injectable()
export class AudiencesRepository {
    constructor(private readonly database: Database) {}

    findEligibleUserIds({competitionId, afterUserId, limit}: AudienceBatch): Promise<string[]> {
        return this.queryIds(sql`
            SELECT users.id FROM users JOIN competitions ON competitions.id = ${competitionId}
            WHERE users.id > ${afterUserId} AND users.status = 'active' AND users.display_name IS NOT NULL
                AND (competitions.scope = 'worldwide' OR users.region_id = ANY (competitions.region_ids))
            ORDER BY users.id LIMIT ${limit}`);
    }

    findEntrantIds({competitionId, afterUserId, limit}: AudienceBatch): Promise<string[]> {
        return this.queryIds(sql`
            SELECT owner_id AS id FROM entries
            WHERE competition_id = ${competitionId} AND owner_id > ${afterUserId} AND status = 'active'
            ORDER BY owner_id LIMIT ${limit}`);
    }

    private async queryIds(statement: Sql): Promise<string[]> {
        const rows = await this.database.queryRows<{id: string}>(statement);
        return rows.map(row => row.id);
    }
}
