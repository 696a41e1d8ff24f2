import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {isUserVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import {isFollowedBy} from '../follows/follows.sql.js';
import {selectLiveRank, selectRegionMemberCount} from '../rankings/ranks.sql.js';
import {selectUserSummary, type StoredUserSummary} from '../summaries/summaries.sql.js';
import type {Profile} from './profiles.schemas.js';

interface StoredProfile extends Pick<
    Profile,
    'bio' | 'region' | 'chefRating' | 'worldwideRank' | 'regionalRank' | 'isFollowing'
> {
    user: StoredUserSummary;
}

@Injectable()
export class ProfilesRepository {
    constructor(private readonly database: Database) {}

    findProfile(userId: string, viewerId: string): Promise<StoredProfile | undefined> {
        const chefRank = selectLiveRank('chef', sql`chef.league_key`, 'chef.rating');
        return this.database.queryOptionalRow(sql`
            SELECT ${selectUserSummary('users.id')} AS user,
                CASE WHEN users.is_profile_hidden THEN '' ELSE users.bio END AS bio,
                to_json(regions) AS region,
                worldwide.rating AS chef_rating,
                worldwide.rank AS worldwide_rank,
                (
                    SELECT ${chefRank} FROM chef_ratings chef
                    WHERE chef.user_id = users.id AND chef.league_key = 'region:' || regions.id
                        AND ${selectRegionMemberCount('regions')} >= regions.min_members
                ) AS regional_rank,
                ${isFollowedBy('users.id', viewerId)} AS is_following
            FROM users
            LEFT JOIN regions ON regions.id = users.region_id
            LEFT JOIN LATERAL (
                SELECT chef.rating, ${chefRank} AS rank FROM chef_ratings chef
                WHERE chef.user_id = users.id AND chef.league_key = 'worldwide'
            ) worldwide ON true
            WHERE users.id = ${userId} AND ${isUserVisible('users', viewerId)}`);
    }
}
