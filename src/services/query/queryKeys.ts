/**
 * The first element of every query key. A query appends its parameters, as in `[...queryKeys.dishes, dishId]`, and
 * invalidating one of these prefixes reaches all queries that begin with it.
 */
export const queryKeys = {
    appRelease: ['appRelease'],
    blockedUsers: ['blockedUsers'],
    bookmarks: ['bookmarks'],
    chosenMatchup: ['chosenMatchup'],
    cityList: ['cityList'],
    competitions: ['competitions'],
    conversations: ['conversations'],
    currentUser: ['currentUser'],
    discover: ['discover'],
    dishes: ['dishes'],
    dishRankings: ['dishRankings'],
    documents: ['documents'],
    leagues: ['leagues'],
    matchupHistory: ['matchupHistory'],
    moderation: ['moderation'],
    nearbyMatchups: ['nearbyMatchups'],
    nextMatchup: ['nextMatchup'],
    notificationPreferences: ['notificationPreferences'],
    notifications: ['notifications'],
    profiles: ['profiles'],
    rankings: ['rankings'],
    reactions: ['reactions'],
    regions: ['regions'],
    signInProviders: ['signInProviders'],
    threads: ['threads'],
    voteHistory: ['voteHistory'],
};
