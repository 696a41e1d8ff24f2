import type {ReactElement} from 'react';
import type {Options} from 'react-native-navigation';

import type {DiscoverSource} from '../entities/DiscoverResult';
import type {DocumentName} from '../entities/Document';
import type {Matchup, MatchupSide} from '../entities/Matchup';
import type {Media} from '../entities/Media';
import type {FollowDirection} from '../entities/PublicProfile';
import type {Recipe} from '../entities/Recipe';
import type {ReportTarget} from '../entities/Report';
import type {UserSummary} from '../entities/User';
import type {LocalMedia, LocalMediaType} from '../platform/LocalMedia';
import type {City} from '../services/cities/searchCities';
import type {Competition, Region} from '../entities/Competition';
import type {Entry} from '../entities/Entry';

/** The parameters of each screen, by its path under `src/screens`. */
export interface RouteParams {
    'Auth/CodeEntry': {email: string};
    'Auth/Document': {name: DocumentName};
    'Auth/Launch': undefined;
    'Auth/ProfileSetup': undefined;
    'Auth/SignIn': undefined;
    'Competitions/CompetitionDetail': {competitionId: string};
    /** Without parameters, the form is empty. */
    'Competitions/CompetitionEditor': {mode?: 'edit' | 'repeat'; competition?: Competition} | undefined;
    'Competitions/Competitions': undefined;
    'Competitions/DisqualifyEntry': {entry: Entry};
    'Competitions/EnterCompetition': {competitionId: string};
    'Competitions/ManageCompetitions': undefined;
    'Competitions/ManageEntries': {competitionId: string};
    'Competitions/RegionPicker': {initialRegions: Region[]; onChange(regions: Region[]): void};
    'Discover/AllResults': {title: string; source: DiscoverSource};
    'Discover/Discover': undefined;
    /** The first call of `onFinish` has the result, which is null if the user closed the camera. */
    'Dishes/Camera': {mediaTypes: readonly LocalMediaType[]; onFinish(media: LocalMedia | null): void};
    'Dishes/DishDetail': {dishId: string};
    'Dishes/DishViewer': {media: Media};
    'Dishes/Drafts': undefined;
    'Dishes/EditRecipe': {dishId: string; recipe: Recipe | null};
    'Dishes/EditStory': {dishId: string; story: string};
    'Dishes/MatchupHistory': {dishId: string};
    /** `competitionId` is preselected in a new draft. */
    'Dishes/PostDish': {draftId?: string; competitionId?: string} | undefined;
    'Messages/Messages': undefined;
    'Messages/Thread': {peer: UserSummary};
    'Moderation/ModerationQueue': undefined;
    'Moderation/Report': {target: ReportTarget};
    'Moderation/ReportBlockedUser': {user: UserSummary};
    'Moderation/SuspendUser': {caseId: string; displayName: string};
    'Notifications/Notifications': undefined;
    'Profile/Bookmarks': undefined;
    'Profile/CityPicker': {onSelect(city: City): void};
    'Profile/EditProfile': undefined;
    'Profile/FollowList': {userId: string; direction: FollowDirection};
    'Profile/Profile': undefined;
    'Profile/PublicProfile': {userId: string};
    'Profile/VoteHistory': undefined;
    'Rankings/Rankings': undefined;
    'Rankings/VoteToReveal': {nearbyMatchupId: string};
    'Settings/About': undefined;
    'Settings/BlockedUsers': undefined;
    'Settings/DeleteAccount': undefined;
    'Settings/Licenses': undefined;
    'Settings/Settings': undefined;
    'Vote/BlindDishViewer': {matchup: Matchup; side: MatchupSide};
    'Vote/Vote': undefined;
}

export type RouteName = keyof RouteParams;

/** A route name, followed by its parameters if it has any. */
export type Route = {
    [Name in RouteName]: undefined extends RouteParams[Name]
        ? [name: Name, params?: RouteParams[Name]]
        : [name: Name, params: RouteParams[Name]];
}[RouteName];

export type ScreenProps<Name extends RouteName> = RouteParams[Name] extends undefined
    ? object
    : NonNullable<RouteParams[Name]>;

export interface ScreenComponent<Props> {
    (props: Props): ReactElement | null;
    options: Options;
}
