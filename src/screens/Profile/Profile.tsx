import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {createScreenOptions} from '../../navigation/options';
import {useNavigation} from '../../navigation/useNavigation';
import {useTabTopBar} from '../../navigation/useTabTopBar';
import {useIsOffline} from '../../platform/useIsOffline';
import {useProfile} from '../../services/profiles/useProfile';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {spacing} from '../../styles/metrics';
import {useSignOut} from '../Auth/useSignOut';
import {DraftsSection} from '../Dishes/DraftsSection';
import {ChefStatsSection} from './ChefStatsSection';
import {ProfileDishGrid} from './ProfileDishGrid';
import {ProfileHeader} from './ProfileHeader';

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', gap: spacing.md},
    button: {flex: 1},
});

export default function Profile(): ReactElement {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const user = useCurrentUser();
    const profileQuery = useProfile(user.id);
    const signOut = useSignOut();
    useTabTopBar();

    const emptyState = {
        title: 'Your table is still empty',
        message: 'Post something you cooked, and see how it does in blind duels.',
        action: {title: 'Post a dish', isDisabled: isOffline, onPress: () => navigation.showModal('Dishes/PostDish')},
    };

    return (
        <Screen>
            <ProfileDishGrid userId={user.id} emptyState={emptyState}>
                <ProfileHeader user={{...user, displayName: user.displayName ?? ''}} profile={profileQuery.data} />
                <View style={styles.buttons}>
                    <Button
                        title="Edit profile"
                        variant="secondary"
                        style={styles.button}
                        onPress={() => navigation.showModal('Profile/EditProfile')}
                    />
                    <Button title="Sign out" variant="secondary" style={styles.button} onPress={signOut} />
                </View>
                <ChefStatsSection query={profileQuery} />
                <DraftsSection />
                <SectionHeader title="Your dishes" />
            </ProfileDishGrid>
        </Screen>
    );
}

Profile.options = createScreenOptions({title: 'Profile', isTabRoot: true});
