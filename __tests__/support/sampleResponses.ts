import type {Schemas} from '../../src/entities/ApiTypes';
import {createTestUser} from './factories';
import {createTestMatchup, createTestMedia, createTestNextMatchup, createTestVoteResult} from './matchupFactories';
import {createTestMessage} from './messageFactories';

const PAST_INSTANT = '2026-10-05T09:00:00.000Z';
const FUTURE_INSTANT = '2099-10-05T09:00:00.000Z';

export const region: Schemas['Region'] = {id: 'US.OR', name: 'Oregon', country: 'United States'};
export const chef: Schemas['UserSummary'] = {id: 'user-2', displayName: 'saffron', avatarUrl: null};

export const dish: Schemas['Dish'] = {
    id: 'dish-1',
    title: 'Tahdig',
    status: 'live',
    rating: 1634,
    wins: 39,
    losses: 15,
    media: createTestMedia({type: 'video', durationSec: 12}),
    owner: chef,
    story: 'The crust took six tries.',
    tags: ['baking'],
    recipe: {ingredients: ['2 cups basmati'], steps: ['Rinse the rice.']},
    regionName: region.name,
    isUnderReview: false,
    failureCode: null,
    createdAt: PAST_INSTANT,
};
const opponent = {...dish, id: 'dish-2', title: 'Pierogi', media: createTestMedia()};

export const competition: Schemas['Competition'] = {
    id: 'competition-1',
    title: 'Rice Week',
    theme: 'Anything with rice.',
    rules: 'One dish each.',
    prizeText: 'A golden ladle',
    scope: 'regional',
    regions: [region],
    state: 'open',
    opensAt: PAST_INSTANT,
    entriesCloseAt: FUTURE_INSTANT,
    votingEndsAt: FUTURE_INSTANT,
    entryCount: 12,
    cover: createTestMedia(),
    refusalCode: null,
};

export const entry: Schemas['EntryWithCompetition'] = {
    id: 'entry-1',
    status: 'active',
    rank: 1,
    awardRank: 1,
    rating: 1540,
    wins: 5,
    losses: 2,
    disqualificationReason: null,
    isUnderReview: false,
    dish,
    owner: chef,
    createdAt: PAST_INSTANT,
    competition,
};

export function createTestStanding(rank: number): Schemas['Standing'] {
    const rankedDish = {...opponent, id: `ranked-dish-${rank}`, title: `Dish ${rank}`};
    return {rank, movement: 1, isFinal: false, rating: 2600 - rank, isProvisional: false, chef, dish: rankedDish};
}

function createPage<Item>(...items: Item[]) {
    return {items, nextCursor: null};
}

function createProfileResponses(user: Schemas['UserSummary']) {
    const counts = {followerCount: 3, followingCount: 0, followCountLimit: 1000};
    const ranks = {chefRating: 1580, worldwideRank: 1204, regionalRank: 7};
    const profile = {...user, ...counts, ...ranks, bio: 'Rice first.', region, isFollowing: false};
    return {
        [`GET /users/${user.id}`]: profile satisfies Schemas['Profile'],
        [`GET /users/${user.id}/dishes`]: createPage<Schemas['DishSummary']>(dish),
        [`GET /users/${user.id}/awards`]: createPage(entry),
        [`GET /users/${user.id}/followers`]: createPage<Schemas['FollowListItem']>({user: chef, isFollowing: true}),
    };
}

const season = {id: '2026-Q4', name: 'Fall 2026', startsAt: PAST_INSTANT, endsAt: FUTURE_INSTANT, isFinal: false};
const discoverPage = createPage<Schemas['DiscoverResult']>({
    chef,
    chefRating: 1580,
    regionName: region.name,
    isFollowing: false,
    dish,
    withinKm: 25,
});
const nextMatchup = createTestNextMatchup(createTestMatchup());

/** What the server answers an admin with a location, by route. */
export const SAMPLE_RESPONSES: Record<string, unknown> = {
    ...createProfileResponses(chef),
    ...createProfileResponses({id: 'user-1', displayName: 'ada_cooks', avatarUrl: null}),
    'GET /me': createTestUser({role: 'admin', cityId: 5746545, cityName: 'Portland', region}),
    'GET /me/blocks': createPage(chef),
    [`GET /me/blocks/${chef.id}/messages`]: createPage<Schemas['BlockedMessage']>({
        id: 'message-1',
        body: 'Buy my knives',
        createdAt: '2030-05-15T12:00:00.000Z',
    }),
    'GET /me/bookmarks': createPage(dish),
    'GET /me/entries': createPage(entry),
    'GET /me/votes': createPage<Schemas['VoteHistoryItem']>({
        matchupId: 'matchup-1',
        votedAt: PAST_INSTANT,
        winner: dish,
        loser: opponent,
        ownReaction: 'bold_idea',
    }),
    'GET /me/notification-preferences': {
        firstVote: true,
        rankChange: true,
        follower: true,
        message: true,
        competition: true,
        updateReminder: true,
        pushToken: null,
    } satisfies Schemas['NotificationPreferences'],
    'GET /app-release': {
        minimumSuggestedVersion: null,
        iosStoreUrl: null,
        androidStoreUrl: null,
    } satisfies Schemas['AppRelease'],
    'GET /auth/providers': {items: []},
    'GET /documents/community-rules': {
        title: 'Community rules',
        sections: [{heading: 'Cook it yourself', body: 'Post only your own dishes.'}],
    } satisfies Schemas['Document'],
    'GET /matchups/next': nextMatchup,
    'POST /matchups/nearby/matchup-1/serve': nextMatchup,
    'GET /matchups/nearby': createPage<Schemas['NearbyMatchup']>(
        {...createTestMatchup(), decidedAt: PAST_INSTANT, result: null},
        {
            ...createTestMatchup({id: 'matchup-2'}),
            decidedAt: PAST_INSTANT,
            result: {...createTestVoteResult(), viewerChoice: 'left'},
        },
    ),
    'POST /votes': {result: createTestVoteResult()},
    'GET /dishes/dish-1': dish,
    'GET /dishes/dish-1/entries': {entries: [entry], refusals: []} satisfies Schemas['DishEntries'],
    'GET /dishes/dish-1/matchups': createPage<Schemas['MatchupHistoryItem']>({
        matchupId: 'matchup-1',
        decidedOn: '2026-10-05',
        opponent,
        isWin: true,
        ratingChange: 14,
    }),
    'GET /dishes/dish-1/rankings': {
        isProvisional: false,
        leagues: [
            {
                league: 'worldwide',
                name: 'Worldwide',
                rank: 12,
                movement: 3,
                isFinal: false,
                history: [
                    {weekOf: '2026-09-28', rank: 21},
                    {weekOf: '2026-10-05', rank: 15},
                ],
            },
        ],
    } satisfies Schemas['DishRankings'],
    'GET /dishes/dish-1/reactions': {
        totals: [{type: 'bold_idea', count: 4}],
        ownReaction: null,
        isPickedByViewer: true,
    } satisfies Schemas['DishReactions'],
    'GET /leagues': {
        regional: {region, memberCount: 40, minMembers: 10, isActive: true},
        currentSeason: season,
        pastSeasons: [],
    } satisfies Schemas['Leagues'],
    'GET /rankings': {
        ...createPage(...[1, 2, 3, 4].map(createTestStanding)),
        ownStanding: createTestStanding(57),
    } satisfies Schemas['RankingsPage'],
    'GET /competitions': createPage(competition),
    'GET /competitions/competition-1': {
        ...competition,
        ownEntry: entry,
        podium: [],
    } satisfies Schemas['CompetitionDetail'],
    'GET /competitions/competition-1/entries': createPage(entry),
    'GET /competitions/competition-1/candidates': createPage<Schemas['EntryCandidate']>({dish, refusalCode: null}),
    'GET /admin/competitions/competition-1/entries': createPage(entry),
    'GET /admin/regions': {regions: [region]},
    'GET /discover': discoverPage,
    'GET /discover/following': discoverPage,
    'GET /discover/search': discoverPage,
    'GET /threads': createPage<Schemas['ThreadSummary']>({
        id: 'thread-1',
        peer: chef,
        lastMessage: createTestMessage(1),
        unreadCount: 1,
    }),
    'GET /threads/unread-count': {unreadCount: 1},
    'POST /threads': {id: 'thread-1', peer: chef} satisfies Schemas['Thread'],
    'GET /threads/thread-1/messages': createPage(createTestMessage(1)),
    'GET /notifications': createPage<Schemas['Notification']>({
        id: 'notification-1',
        isRead: false,
        createdAt: PAST_INSTANT,
        type: 'new_follower',
        actor: chef,
    }),
    'GET /notifications/unread-count': {unreadCount: 1},
    'GET /moderation/summary': {openCaseCount: 1, countLimit: 99} satisfies Schemas['ModerationSummary'],
    'GET /moderation/actions': createPage<Schemas['ModerationAction']>({
        id: 'action-1',
        type: 'suspend',
        target: {type: 'dish', owner: chef, text: dish.story, dish},
        moderatorName: 'ada_cooks',
        suspensionReason: 'Repeated spam.',
        createdAt: PAST_INSTANT,
        undoneByName: null,
        undoneAt: null,
        canUndo: true,
    }),
    'GET /moderation/cases': createPage<Schemas['ModerationCase']>({
        id: 'case-1',
        target: {type: 'dish', owner: chef, text: dish.story, dish},
        openedAt: PAST_INSTANT,
        reportCount: 2,
        reasons: [{reason: 'spam', count: 2}],
        notes: [{id: 'note-1', reason: 'spam', text: 'Posted three times.'}],
        matchedDish: null,
        canSuspend: true,
    }),
};
