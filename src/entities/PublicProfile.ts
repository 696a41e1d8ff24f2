import type {components} from '../definitions/api';

export type PublicProfile = components['schemas']['Profile'];
export type FollowListItem = components['schemas']['FollowListItem'];
export type FollowDirection = 'followers' | 'following';

/** Examples: "128", and "1,000+" for a count that has reached the server's limit. */
export function formatFollowCount(profile: PublicProfile, direction: FollowDirection): string {
    const count = direction === 'followers' ? profile.followerCount : profile.followingCount;
    return `${count.toLocaleString('en-US')}${count >= profile.followCountLimit ? '+' : ''}`;
}
