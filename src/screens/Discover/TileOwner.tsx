import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {UserSummary} from '../../entities/User';
import {useIsOffline} from '../../platform/useIsOffline';
import {sizes, spacing} from '../../styles/metrics';
import {useFollowAction} from '../Profile/useFollowAction';

interface Props {
    owner: UserSummary;
    isFollowing: boolean;
}

const styles = StyleSheet.create({
    // The negative margins make the row as high as its text, while the button keeps a full touch target.
    row: {flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.md},
    name: {flexShrink: 1},
    button: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center'},
});

/** The line under a dish tile: its chef's name, and Follow. */
export function TileOwner({owner, isFollowing}: Props): ReactElement {
    const follow = useFollowAction(owner.id, isFollowing);
    const isOffline = useIsOffline();
    const title = follow.isFollowing ? 'Following' : 'Follow';

    return (
        <View pointerEvents="box-none" style={styles.row}>
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.name}>
                {owner.displayName}
            </Text>
            <Text aria-hidden variant="caption" color="textMuted">
                {'\u00a0·\u00a0'}
            </Text>
            <Touchable
                aria-label={`${title} ${owner.displayName}`}
                isDisabled={isOffline}
                style={styles.button}
                onPress={follow.toggleFollow}>
                <Text variant="captionStrong" color={follow.isFollowing ? 'textMuted' : 'primary'}>
                    {title}
                </Text>
            </Touchable>
        </View>
    );
}
