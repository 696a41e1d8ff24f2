import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatFollowCount, type PublicProfile} from '../../entities/PublicProfile';
import {useNavigation} from '../../navigation/useNavigation';
import {sizes, spacing} from '../../styles/metrics';

const DIRECTIONS = ['followers', 'following'] as const;

const styles = StyleSheet.create({
    // The negative margin keeps the line as close to its neighbors as plain text.
    row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, marginVertical: -spacing.md},
    link: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});

export function FollowCounts({profile}: {profile: PublicProfile}): ReactElement {
    const navigation = useNavigation();

    return (
        <View style={styles.row}>
            {DIRECTIONS.map(direction => (
                <Touchable
                    key={direction}
                    onPress={() => navigation.push('Profile/FollowList', {userId: profile.id, direction})}
                    style={styles.link}>
                    <Text variant="caption" color="textMuted">
                        <Text variant="captionStrong">{formatFollowCount(profile, direction)}</Text>{' '}
                        {direction === 'followers' && profile.followerCount === 1 ? 'follower' : direction}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}
