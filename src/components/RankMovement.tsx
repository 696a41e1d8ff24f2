import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
    /** `previousRank - rank`, or null without a previous rank. */
    movement: number | null;
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 1},
});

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
            <View accessible role="img" aria-label="No change">
                <Icon name="minus" size={14} color="textMuted" />
            </View>
        );
    }

    const isUp = movement > 0;
    const color = isUp ? 'positive' : 'negative';
    const distance = Math.abs(movement);

    return (
        <View accessible role="img" aria-label={`${isUp ? 'Up' : 'Down'} ${distance}`} style={styles.row}>
            <Icon name={isUp ? 'arrow-up' : 'arrow-down'} size={14} color={color} />
            <Text variant="captionStrong" color={color}>
                {distance}
            </Text>
        </View>
    );
}
