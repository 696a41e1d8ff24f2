import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {RowsSkeleton, Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {radii, spacing} from '../../styles/metrics';

const styles = StyleSheet.create({
    skeleton: {gap: spacing.md},
    podium: {flexDirection: 'row', alignItems: 'flex-end'},
});

export function StandingsSkeleton(): ReactElement {
    return (
        <View style={styles.skeleton}>
            <Skeleton style={styles.podium}>
                <SkeletonBlock flex={1} height={110} borderRadius={radii.card} />
                <SkeletonBlock flex={1} height={134} borderRadius={radii.card} />
                <SkeletonBlock flex={1} height={110} borderRadius={radii.card} />
            </Skeleton>
            <RowsSkeleton count={5} />
        </View>
    );
}
