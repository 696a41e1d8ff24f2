import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AdaptiveRow} from '../../components/AdaptiveRow';
import {Avatar} from '../../components/Avatar';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Dish} from '../../entities/Dish';
import {formatRank} from '../../entities/Rank';
import {useNavigation} from '../../navigation/useNavigation';
import {useProfile} from '../../services/profiles/useProfile';
import {spacing} from '../../styles/metrics';
import {formatDate} from '../../utils/dates';
import {FollowButton} from '../Profile/FollowButton';

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    flexible: {flexGrow: 1, flexShrink: 1},
});

export function DishOwnerRow({dish}: {dish: Dish}): ReactElement {
    const navigation = useNavigation();
    const {owner} = dish;
    const profile = useProfile(owner.id).data;
    const chefRank = profile?.worldwideRank && `Chef ${formatRank(profile.worldwideRank)}`;

    return (
        <AdaptiveRow>
            <Touchable
                onPress={() => navigation.push('Profile/PublicProfile', {userId: owner.id})}
                style={[styles.row, styles.flexible]}>
                <Avatar user={owner} />
                <View style={styles.flexible}>
                    <Text variant="bodyStrong" numberOfLines={1}>
                        {owner.displayName}
                    </Text>
                    <Text variant="caption" color="textMuted">
                        {[dish.regionName, chefRank, formatDate(dish.createdAt)].filter(Boolean).join(' · ')}
                    </Text>
                </View>
            </Touchable>
            {profile && <FollowButton user={owner} isFollowing={profile.isFollowing} />}
        </AdaptiveRow>
    );
}
