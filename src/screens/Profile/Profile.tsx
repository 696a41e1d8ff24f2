import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {getEffectiveRole} from '../../entities/User';
import {createScreenOptions} from '../../navigation/options';
import {useNavigation} from '../../navigation/useNavigation';
import {useTabTopBar} from '../../navigation/useTabTopBar';
import {useProfile} from '../../services/profiles/useProfile';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {DraftsSection} from '../Dishes/DraftsSection';
import {usePostDishAction} from '../Dishes/usePostDishAction';
import {AccountStatusNotice} from '../Moderation/AccountStatusNotice';
import {ModerationQueueRow} from '../Moderation/ModerationQueueRow';
import {ChefStatsSection} from './ChefStatsSection';
import {ProfileDishGrid} from './ProfileDishGrid';
import {ProfileHeader} from './ProfileHeader';
import {AwardList} from '../Competitions/AwardList';

export default function Profile(): ReactElement {
    const navigation = useNavigation();
    const postDishAction = usePostDishAction();
    const user = useCurrentUser();
    const role = getEffectiveRole(user);
    const profileQuery = useProfile(user.id);
    useTabTopBar();

    const emptyState = {
        title: 'Your table is still empty',
        message: 'Post something you cooked, and see how it does in blind duels.',
        action: postDishAction,
    };

    return (
        <Screen>
            <ProfileDishGrid userId={user.id} emptyState={emptyState}>
                <AccountStatusNotice />
                <ProfileHeader user={{...user, displayName: user.displayName ?? ''}} profile={profileQuery.data} />
                <Button
                    title="Edit profile"
                    variant="secondary"
                    onPress={() => navigation.showModal('Profile/EditProfile')}
                />
                <ChefStatsSection query={profileQuery} />
                <AwardList userId={user.id} />
                <DraftsSection />
                <RowGroup>
                    <ListRow
                        icon="bookmark"
                        title="Want to cook"
                        hasChevron
                        onPress={() => navigation.push('Profile/Bookmarks')}
                    />
                    <ListRow
                        icon="history"
                        title="Judging history"
                        hasChevron
                        onPress={() => navigation.push('Profile/VoteHistory')}
                    />
                    {role !== 'member' && <ModerationQueueRow />}
                    {role === 'admin' && (
                        <ListRow
                            icon="trophy"
                            title="Competition editor"
                            hasChevron
                            onPress={() => navigation.push('Competitions/ManageCompetitions')}
                        />
                    )}
                    <ListRow
                        icon="settings"
                        title="Settings"
                        hasChevron
                        onPress={() => navigation.push('Settings/Settings')}
                    />
                </RowGroup>
                <SectionHeader title="Your dishes" />
            </ProfileDishGrid>
        </Screen>
    );
}

Profile.options = createScreenOptions({title: 'Profile', isTabRoot: true});
