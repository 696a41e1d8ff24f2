import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {GridSkeleton, Skeleton, SkeletonBlock, SkeletonLines} from '../../components/Skeleton';
import {radii, sizes, spacing} from '../../styles/metrics';

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
});

export function ProfileSkeleton(): ReactElement {
    return (
        <>
            <Skeleton>
                <View style={styles.header}>
                    <SkeletonBlock width={sizes.profileAvatar} height={sizes.profileAvatar} borderRadius={radii.full} />
                    <SkeletonLines />
                </View>
                <SkeletonBlock height={sizes.button} borderRadius={radii.full} />
            </Skeleton>
            <GridSkeleton />
        </>
    );
}
