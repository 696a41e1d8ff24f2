import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScrollScreen} from '../../components/ScrollScreen';
import {hasErrorCode} from '../../entities/ApiError';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {UnavailableState} from '../../navigation/UnavailableState';
import {useNavigation} from '../../navigation/useNavigation';
import {useProfile} from '../../services/profiles/useProfile';
import {useAccount} from '../../services/ServicesContext';
import {ChefStats} from './ChefStats';
import {FollowButton} from './FollowButton';
import {ProfileDishGrid} from './ProfileDishGrid';
import {ProfileHeader} from './ProfileHeader';
import {ProfileSkeleton} from './ProfileSkeleton';
import {useProfileTopBar} from './useProfileTopBar';
import {AwardList} from '../Competitions/AwardList';

export default function PublicProfile({userId}: ScreenProps<'Profile/PublicProfile'>): ReactElement {
    const navigation = useNavigation();
    const {userId: currentUserId} = useAccount();
    const query = useProfile(userId);
    const profile = query.data;
    useProfileTopBar(userId, profile);

    if (profile === undefined) {
        return (
            <ScrollScreen>
                {hasErrorCode(query.error, 'not_found') ? (
                    <UnavailableState
                        icon="user-x"
                        title="This profile isn't available"
                        message="There's nothing to see here right now."
                    />
                ) : (
                    <QueryFallback query={query} skeleton={<ProfileSkeleton />} />
                )}
            </ScrollScreen>
        );
    }

    const emptyState = {title: 'No dishes yet', message: `${profile.displayName} hasn't posted anything so far.`};

    return (
        <Screen>
            <ProfileDishGrid userId={userId} emptyState={emptyState}>
                <ProfileHeader user={profile} profile={profile} />
                {userId !== currentUserId && (
                    <ButtonRow>
                        <FollowButton user={profile} isFollowing={profile.isFollowing} variant="prominent" />
                        <Button
                            title="Message"
                            label={`Message ${profile.displayName}`}
                            variant="secondary"
                            icon="message-circle"
                            onPress={() => navigation.push('Messages/Thread', {peer: profile})}
                        />
                    </ButtonRow>
                )}
                <ChefStats profile={profile} />
                <AwardList userId={userId} />
            </ProfileDishGrid>
        </Screen>
    );
}

PublicProfile.options = createScreenOptions();
