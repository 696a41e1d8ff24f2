import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {GridSkeleton, Skeleton, SkeletonBlock, SkeletonLines} from '../../components/Skeleton';
import {radii, sizes, spacing} from '../../styles/metrics';
import {PROFILE_AVATAR_SIZE} from './ProfileHeader';

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
});

export function ProfileSkeleton(): ReactElement {
    return (
        <>
            <Skeleton>
                <View style={styles.header}>
                    <SkeletonBlock width={PROFILE_AVATAR_SIZE} height={PROFILE_AVATAR_SIZE} borderRadius={radii.full} />
                    <SkeletonLines />
                </View>
                <SkeletonBlock height={sizes.button} borderRadius={radii.full} />
            </Skeleton>
            <GridSkeleton />
        </>
    );
}
