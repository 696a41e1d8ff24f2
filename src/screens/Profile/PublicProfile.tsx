import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScrollScreen} from '../../components/ScrollScreen';
import {hasErrorCode} from '../../entities/ApiError';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {useProfile} from '../../services/profiles/useProfile';
import {useAccount} from '../../services/ServicesContext';
import {spacing} from '../../styles/metrics';
import {ChefStats} from './ChefStats';
import {FollowButton} from './FollowButton';
import {ProfileDishGrid} from './ProfileDishGrid';
import {ProfileHeader} from './ProfileHeader';
import {ProfileSkeleton} from './ProfileSkeleton';
import {useProfileTopBar} from './useProfileTopBar';
import {AwardList} from '../Competitions/AwardList';

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', gap: spacing.md},
    button: {flex: 1},
});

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
                    <EmptyState
                        icon="user-x"
                        title="This profile isn't available"
                        message="There's nothing to see here right now."
                        action={{title: 'Go back', variant: 'secondary', onPress: navigation.pop}}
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
                    <View style={styles.buttons}>
                        <FollowButton
                            user={profile}
                            isFollowing={profile.isFollowing}
                            variant="prominent"
                            style={styles.button}
                        />
                        <Button
                            title="Message"
                            label={`Message ${profile.displayName}`}
                            variant="secondary"
                            icon="message-circle"
                            onPress={() => navigation.push('Messages/Thread', {peer: profile})}
                            style={styles.button}
                        />
                    </View>
                )}
                <ChefStats profile={profile} />
                <AwardList userId={userId} />
            </ProfileDishGrid>
        </Screen>
    );
}

PublicProfile.options = createScreenOptions();
