import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {radii} from '../../styles/metrics';

const BUBBLES = [
    {isOwn: true, width: '65%', height: 64},
    {isOwn: false, width: '75%', height: 64},
    {isOwn: false, width: '50%', height: 44},
    {isOwn: true, width: '40%', height: 44},
] as const;

const styles = StyleSheet.create({
    ownBubble: {alignItems: 'flex-end'},
});

export function ThreadSkeleton(): ReactElement {
    return (
        <Skeleton>
            {BUBBLES.map(({isOwn, width, height}) => (
                <View key={width} style={isOwn && styles.ownBubble}>
                    <SkeletonBlock width={width} height={height} borderRadius={radii.card} />
                </View>
            ))}
        </Skeleton>
    );
}
