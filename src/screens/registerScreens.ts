import type {RouteName, ScreenComponent, ScreenProps} from '../navigation/routes';
import {wrapScreen} from '../navigation/wrapScreen';
import type {Services} from '../services/Services';
import CodeEntry from './Auth/CodeEntry';
import Document from './Auth/Document';
import Launch from './Auth/Launch';
import ProfileSetup from './Auth/ProfileSetup';
import SignIn from './Auth/SignIn';
import CompetitionDetail from './Competitions/CompetitionDetail';
import CompetitionEditor from './Competitions/CompetitionEditor';
import Competitions from './Competitions/Competitions';
import DisqualifyEntry from './Competitions/DisqualifyEntry';
import EnterCompetition from './Competitions/EnterCompetition';
import ManageCompetitions from './Competitions/ManageCompetitions';
import ManageEntries from './Competitions/ManageEntries';
import RegionPicker from './Competitions/RegionPicker';
import AllResults from './Discover/AllResults';
import Discover from './Discover/Discover';
import Camera from './Dishes/Camera';
import DishDetail from './Dishes/DishDetail';
import DishViewer from './Dishes/DishViewer';
import Drafts from './Dishes/Drafts';
import EditRecipe from './Dishes/EditRecipe';
import EditStory from './Dishes/EditStory';
import MatchupHistory from './Dishes/MatchupHistory';
import PostDish from './Dishes/PostDish';
import ModerationQueue from './Moderation/ModerationQueue';
import Report from './Moderation/Report';
import ReportBlockedUser from './Moderation/ReportBlockedUser';
import SuspendUser from './Moderation/SuspendUser';
import Bookmarks from './Profile/Bookmarks';
import Messages from './Messages/Messages';
import Thread from './Messages/Thread';
import Notifications from './Notifications/Notifications';
import CityPicker from './Profile/CityPicker';
import EditProfile from './Profile/EditProfile';
import FollowList from './Profile/FollowList';
import Profile from './Profile/Profile';
import PublicProfile from './Profile/PublicProfile';
import VoteHistory from './Profile/VoteHistory';
import Rankings from './Rankings/Rankings';
import VoteToReveal from './Rankings/VoteToReveal';
import About from './Settings/About';
import BlockedUsers from './Settings/BlockedUsers';
import DeleteAccount from './Settings/DeleteAccount';
import Licenses from './Settings/Licenses';
import Settings from './Settings/Settings';
import BlindDishViewer from './Vote/BlindDishViewer';
import Vote from './Vote/Vote';

/** babel.config.js makes this file's imports lazy, so a screen's module runs when its function is first called. */
const SCREENS: {[Name in RouteName]: () => ScreenComponent<ScreenProps<Name>>} = {
    'Auth/CodeEntry': () => CodeEntry,
    'Auth/Document': () => Document,
    'Auth/Launch': () => Launch,
    'Auth/ProfileSetup': () => ProfileSetup,
    'Auth/SignIn': () => SignIn,
    'Competitions/CompetitionDetail': () => CompetitionDetail,
    'Competitions/CompetitionEditor': () => CompetitionEditor,
    'Competitions/Competitions': () => Competitions,
    'Competitions/DisqualifyEntry': () => DisqualifyEntry,
    'Competitions/EnterCompetition': () => EnterCompetition,
    'Competitions/ManageCompetitions': () => ManageCompetitions,
    'Competitions/ManageEntries': () => ManageEntries,
    'Competitions/RegionPicker': () => RegionPicker,
    'Discover/AllResults': () => AllResults,
    'Discover/Discover': () => Discover,
    'Dishes/Camera': () => Camera,
    'Dishes/DishDetail': () => DishDetail,
    'Dishes/DishViewer': () => DishViewer,
    'Dishes/Drafts': () => Drafts,
    'Dishes/EditRecipe': () => EditRecipe,
    'Dishes/EditStory': () => EditStory,
    'Dishes/MatchupHistory': () => MatchupHistory,
    'Dishes/PostDish': () => PostDish,
    'Messages/Messages': () => Messages,
    'Messages/Thread': () => Thread,
    'Moderation/ModerationQueue': () => ModerationQueue,
    'Moderation/Report': () => Report,
    'Moderation/ReportBlockedUser': () => ReportBlockedUser,
    'Moderation/SuspendUser': () => SuspendUser,
    'Notifications/Notifications': () => Notifications,
    'Profile/Bookmarks': () => Bookmarks,
    'Profile/CityPicker': () => CityPicker,
    'Profile/EditProfile': () => EditProfile,
    'Profile/FollowList': () => FollowList,
    'Profile/Profile': () => Profile,
    'Profile/PublicProfile': () => PublicProfile,
    'Profile/VoteHistory': () => VoteHistory,
    'Rankings/Rankings': () => Rankings,
    'Rankings/VoteToReveal': () => VoteToReveal,
    'Settings/About': () => About,
    'Settings/BlockedUsers': () => BlockedUsers,
    'Settings/DeleteAccount': () => DeleteAccount,
    'Settings/Licenses': () => Licenses,
    'Settings/Settings': () => Settings,
    'Vote/BlindDishViewer': () => BlindDishViewer,
    'Vote/Vote': () => Vote,
};

/** The navigator calls a screen's provider when that screen is first shown. */
export function registerScreens(services: Services): void {
    for (const [name, loadScreen] of Object.entries(SCREENS)) {
        services.platform.navigator.registerComponent(name, () =>
            wrapScreen(loadScreen() as ScreenComponent<object>, services),
        );
    }
}
