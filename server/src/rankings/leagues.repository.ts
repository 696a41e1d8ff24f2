import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {isDishVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import type {Dish} from '../dishes/dish.entity.js';
import type {RegionalLeague} from './rankings.schemas.js';
import {selectRegionMemberCount} from './ranks.sql.js';

@Injectable()
export class LeaguesRepository {
    constructor(private readonly database: Database) {}

    async getRegionalLeague(regionId: string): Promise<RegionalLeague> {
        const league = await this.database.queryRow<Omit<RegionalLeague, 'isActive'>>(sql`
            SELECT to_json(regions) AS region, min_members, ${selectRegionMemberCount('regions')} AS member_count
            FROM regions WHERE id = ${regionId}`);
        return {...league, isActive: league.memberCount >= league.minMembers};
    }

    findVisibleDish(
        dishId: string,
        viewerId: string,
    ): Promise<Pick<Dish, 'regionId' | 'seasonId' | 'wins' | 'losses'> | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT region_id, season_id, wins, losses FROM dishes dish
            WHERE id = ${dishId} AND ${isDishVisible('dish', viewerId)}`);
    }
}
