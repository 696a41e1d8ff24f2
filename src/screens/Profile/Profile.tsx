import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/ScrollScreen';
import {Text} from '../../components/Text';
import {createScreenOptions} from '../../navigation/options';
import {useNavigation} from '../../navigation/useNavigation';
import {useTabTopBar} from '../../navigation/useTabTopBar';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {spacing} from '../../styles/metrics';
import {useSignOut} from '../Auth/useSignOut';
import {DraftsSection} from '../Dishes/DraftsSection';

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    flexible: {flex: 1},
});

export default function Profile(): ReactElement {
    const navigation = useNavigation();
    const user = useCurrentUser();
    const signOut = useSignOut();
    useTabTopBar();

    const header = (
        <>
            <View style={styles.row}>
                <Avatar user={{...user, displayName: user.displayName ?? ''}} size={84} />
                <View style={styles.flexible}>
                    <Text role="heading" variant="title">
                        {user.displayName}
                    </Text>
                    {user.region && (
                        <Text variant="caption" color="textMuted">
                            {user.region.name}, {user.region.country}
                        </Text>
                    )}
                </View>
            </View>
            {user.bio !== '' && <Text>{user.bio}</Text>}
            <View style={styles.row}>
                <Button
                    title="Edit profile"
                    variant="secondary"
                    style={styles.flexible}
                    onPress={() => navigation.showModal('Profile/EditProfile')}
                />
                <Button title="Sign out" variant="secondary" style={styles.flexible} onPress={signOut} />
            </View>
            <DraftsSection />
        </>
    );

    return <ScrollScreen>{header}</ScrollScreen>;
}

Profile.options = createScreenOptions({title: 'Profile', isTabRoot: true});
