import '@shopify/flash-list/jestSetup';

import {act, screen, waitFor} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';

import {createTestPlatform} from '../../dev/fakes/memory/createTestPlatform';
import {createPushLayout, getTabStackId} from '../../src/navigation/layouts';
import type {Route, RouteName, RouteParams} from '../../src/navigation/routes';
import {registerScreens} from '../../src/screens/registerScreens';
import {createServices} from '../../src/services/Services';
import {createTestToken} from '../support/factories';
import {FakeApi} from '../support/FakeApi';
import {createTestMatchup} from '../support/matchupFactories';
import {getVisibleScreen, renderApp} from '../support/renderApp';
import {chef, competition, dish, entry, region, SAMPLE_RESPONSES} from '../support/sampleResponses';

/** A screen's parameters, and the text, field value, label or test id that shows that its content has rendered. */
type ScreenCase<Params> = ({text: string | RegExp} | {value: string} | {label: string} | {testId: string}) &
    (undefined extends Params ? {params?: Params} : {params: Params});

const competitionId = competition.id;
const dishId = dish.id;

const SCREEN_CASES: {[Name in RouteName]: ScreenCase<RouteParams[Name]>} = {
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
    'Competitions/RegionPicker': {params: {initialRegions: [region], onChange: jest.fn()}, text: region.name},
    'Discover/AllResults': {
        params: {title: 'Dishes', source: {type: 'search', subject: 'dish', text: 'tah'}},
        text: dish.title,
    },
    'Discover/Discover': {text: dish.title},
    'Dishes/Camera': {params: {mediaTypes: ['photo', 'video'], onFinish: jest.fn()}, testId: 'camera'},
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
    'Profile/CityPicker': {params: {onSelect: jest.fn()}, text: 'Where do you cook?'},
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

function queryContent(screenCase: ScreenCase<unknown>) {
    const {queryAllByText, queryAllByDisplayValue, queryAllByLabelText, queryAllByTestId} = getVisibleScreen();
    if ('text' in screenCase) {
        return queryAllByText(screenCase.text);
    }
    if ('label' in screenCase) {
        return queryAllByLabelText(screenCase.label);
    }
    return 'value' in screenCase ? queryAllByDisplayValue(screenCase.value) : queryAllByTestId(screenCase.testId);
}

afterEach(() => jest.restoreAllMocks());

test('has a case for every registered screen', () => {
    const platform = createTestPlatform();
    const registerComponent = jest.spyOn(Navigation, 'registerComponent');

    registerScreens(createServices(platform));

    expect(registerComponent.mock.calls.map(([name]) => name).sort()).toEqual(Object.keys(SCREEN_CASES).sort());
});

test.each(Object.entries(SCREEN_CASES))('opens %s without an error', async (name, screenCase) => {
    new FakeApi().setResponses(SAMPLE_RESPONSES);
    const platform = await renderApp({token: createTestToken()});
    await screen.findByText('Shakshuka');

    await act(() => Navigation.push(getTabStackId('Vote'), createPushLayout([name, screenCase.params] as Route)));

    await waitFor(() => {
        expect(queryContent(screenCase)).not.toHaveLength(0);
        expect(getVisibleScreen().queryAllByLabelText('Loading')).toHaveLength(0);
    });
    expect(getVisibleScreen().queryAllByText('Retry')).toHaveLength(0);
    expect(platform.crashReporter.errors).toEqual([]);
});
