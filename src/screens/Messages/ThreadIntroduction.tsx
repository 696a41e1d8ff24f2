import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import type {UserSummary} from '../../entities/User';
import {useNavigation} from '../../navigation/useNavigation';
import {spacing} from '../../styles/metrics';

interface Props {
    peer: UserSummary;
    isEmpty: boolean;
}

const styles = StyleSheet.create({
    container: {alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xl},
    name: {alignSelf: 'stretch'},
});

/** The start of a thread. */
export function ThreadIntroduction({peer, isEmpty}: Props): ReactElement {
    const navigation = useNavigation();

    return (
        <View style={styles.container}>
            <Avatar user={peer} size={72} />
            <Text variant="heading" align="center" style={styles.name}>
                {peer.displayName}
            </Text>
            {isEmpty && (
                <Text color="textMuted" align="center">
                    Say hello, or ask about a dish you liked.
                </Text>
            )}
            <Button
                title="View profile"
                variant="secondary"
                isCompact
                onPress={() => navigation.push('Profile/PublicProfile', {userId: peer.id})}
            />
        </View>
    );
}
