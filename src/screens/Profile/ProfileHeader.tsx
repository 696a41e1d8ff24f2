import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AdaptiveRow} from '../../components/AdaptiveRow';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import type {PublicProfile} from '../../entities/PublicProfile';
import {sizes, spacing} from '../../styles/metrics';
import {FollowCounts} from './FollowCounts';

interface Props {
    user: Pick<PublicProfile, 'id' | 'displayName' | 'avatarUrl' | 'bio' | 'region'>;
    /** The source of the follow counts. Undefined until it has loaded. */
    profile: PublicProfile | undefined;
}

/** A longer name gets a smaller style, because most names have no space at which to wrap. */
const MAX_TITLE_NAME_LENGTH = 14;

const styles = StyleSheet.create({
    row: {gap: spacing.lg},
    texts: {flexGrow: 1, flexShrink: 1, gap: spacing.xs},
    region: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    regionName: {flex: 1},
});

export function ProfileHeader({user, profile}: Props): ReactElement {
    return (
        <>
            <AdaptiveRow style={styles.row}>
                <Avatar user={user} size={sizes.profileAvatar} />
                <View style={styles.texts}>
                    <Text
                        role="heading"
                        variant={user.displayName.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}>
                        {user.displayName}
                    </Text>
                    {user.region && (
                        <View style={styles.region}>
                            <Icon name="map-pin" size={14} color="textMuted" />
                            <Text variant="caption" color="textMuted" style={styles.regionName}>
                                {user.region.name}, {user.region.country}
                            </Text>
                        </View>
                    )}
                    {profile && <FollowCounts profile={profile} />}
                </View>
            </AdaptiveRow>
            {user.bio !== '' && <Text>{user.bio}</Text>}
        </>
    );
}
