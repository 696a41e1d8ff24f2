import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
    /** `previousRank - rank`, or null without a previous rank. */
    movement: number | null;
}

const MIN_ABBREVIATED_DISTANCE = 10_000;

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 1},
});

/** Not a screen reader stop: the label of the surrounding row includes `formatMovement`. */
export function RankMovement({movement}: Props): ReactElement {
    if (movement === null) {
        return (
            <Text variant="captionStrong" color="primary">
                New
            </Text>
        );
    }

    if (movement === 0) {
        return (
            <View role="img" aria-label="No change">
                <Icon name="minus" size={14} color="textMuted" />
            </View>
        );
    }

    const isUp = movement > 0;
    const color = isUp ? 'positive' : 'negative';
    const distance = Math.abs(movement);

    return (
        <View role="img" aria-label={`${isUp ? 'Up' : 'Down'} ${distance}`} style={styles.row}>
            <Icon name={isUp ? 'arrow-up' : 'arrow-down'} size={14} color={color} />
            <Text variant="captionStrong" color={color}>
                {distance < MIN_ABBREVIATED_DISTANCE ? distance : `${Math.floor(distance / 1000)}K`}
            </Text>
        </View>
    );
}
