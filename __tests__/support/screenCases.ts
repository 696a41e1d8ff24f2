import type {RouteName, RouteParams} from '../../src/navigation/routes';
import {createTestMatchup} from './matchupFactories';
import {chef, competition, dish, entry, region} from './sampleResponses';

/** A screen's parameters, and the text, field value, label or test id that shows that its content has rendered. */
export type ScreenCase<Params> = ({text: string | RegExp} | {value: string} | {label: string} | {testId: string}) &
    (undefined extends Params ? {params?: Params} : {params: Params});

const competitionId = competition.id;
const dishId = dish.id;

function ignoreResult() {}

/** Opens every route against `SAMPLE_RESPONSES`, in Jest and in Playwright. */
export const SCREEN_CASES: {[Name in RouteName]: ScreenCase<RouteParams[Name]>} = {
    'Auth/CodeEntry': {params: {email: 'ada@example.com'}, text: /ada@example.com/},
    'Auth/Document': {params: {name: 'community-rules'}, text: 'Cook it yourself'},
    'Auth/Launch': {label: 'Opening Cloche'},
    'Auth/ProfileSetup': {text: 'Start judging'},
    'Auth/SignIn': {text: 'Email me a code'},
    'Competitions/CompetitionDetail': {params: {competitionId}, text: dish.title},
    'Competitions/CompetitionEditor': {params: {mode: 'edit', competition}, value: competition.title},
    'Competitions/Competitions': {text: competition.title},
    'Competitions/DisqualifyEntry': {params: {entry}, text: /Tahdig/},
    'Competitions/EnterCompetition': {params: {competitionId}, text: dish.title},
    'Competitions/ManageCompetitions': {text: competition.title},
    'Competitions/ManageEntries': {params: {competitionId}, text: /Tahdig/},
    'Competitions/RegionPicker': {params: {initialRegions: [region], onChange: ignoreResult}, text: region.name},
    'Discover/AllResults': {
        params: {title: 'Dishes', source: {type: 'search', subject: 'dish', text: 'tah'}},
        text: dish.title,
    },
    'Discover/Discover': {text: dish.title},
    'Dishes/Camera': {params: {mediaTypes: ['photo', 'video'], onFinish: ignoreResult}, testId: 'camera'},
    'Dishes/DishDetail': {params: {dishId}, text: dish.story},
    'Dishes/DishViewer': {params: {media: dish.media}, testId: 'video'},
    'Dishes/Drafts': {text: /No drafts/},
    'Dishes/EditRecipe': {params: {dishId, recipe: dish.recipe}, value: '2 cups basmati'},
    'Dishes/EditStory': {params: {dishId, story: dish.story}, value: dish.story},
    'Dishes/MatchupHistory': {params: {dishId}, text: /Pierogi/},
    'Dishes/PostDish': {params: {competitionId}, text: /Rice Week/},
    'Messages/Messages': {text: 'Message 1'},
    'Messages/Thread': {params: {peer: chef}, text: 'Message 1'},
    'Moderation/ModerationQueue': {text: /Posted three times/},
    'Moderation/Report': {params: {target: {targetType: 'dish', targetId: dishId}}, text: /Spam/},
    'Moderation/ReportBlockedUser': {params: {user: chef}, text: 'Buy my knives'},
    'Moderation/SuspendUser': {params: {caseId: 'case-1', displayName: chef.displayName}, text: /saffron/},
    'Notifications/Notifications': {text: /saffron/},
    'Profile/Bookmarks': {text: dish.title},
    'Profile/CityPicker': {params: {onSelect: ignoreResult}, text: 'Where do you cook?'},
    'Profile/EditProfile': {value: 'ada_cooks'},
    'Profile/FollowList': {params: {userId: 'user-1', direction: 'followers'}, text: chef.displayName},
    'Profile/Profile': {text: dish.title},
    'Profile/PublicProfile': {params: {userId: chef.id}, text: dish.title},
    'Profile/VoteHistory': {text: /Pierogi/},
    'Rankings/Rankings': {text: 'Dish 4'},
    'Rankings/VoteToReveal': {params: {nearbyMatchupId: 'matchup-1'}, text: 'Shakshuka'},
    'Settings/About': {text: /Version/},
    'Settings/BlockedUsers': {text: chef.displayName},
    'Settings/DeleteAccount': {text: /Delete/},
    'Settings/Licenses': {text: 'Fraunces'},
    'Settings/Settings': {text: /Portland/},
    'Vote/BlindDishViewer': {params: {matchup: createTestMatchup(), side: 'left'}, text: 'Shakshuka'},
    'Vote/Vote': {text: 'Shakshuka'},
};
