import {formatLimitedCount} from '../utils/numbers';
import type {Schemas} from './ApiTypes';

export type PublicProfile = Schemas['Profile'];
export type FollowListItem = Schemas['FollowListItem'];
export type FollowDirection = 'followers' | 'following';

/** Examples: "128", and "1,000+" for a count that has reached the server's limit. */
export function formatFollowCount(profile: PublicProfile, direction: FollowDirection): string {
    const count = direction === 'followers' ? profile.followerCount : profile.followingCount;
    return formatLimitedCount(count, profile.followCountLimit);
}
