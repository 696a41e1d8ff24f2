import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {spacing} from '../../styles/metrics';

const styles = StyleSheet.create({
    legend: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
    text: {flex: 1},
});

export function ProvisionalMark(): ReactElement {
    return <Icon name="hourglass" size={12} color="textMuted" />;
}

export function ProvisionalLegend(): ReactElement {
    return (
        <View style={styles.legend}>
            <ProvisionalMark />
            <Text variant="caption" color="textMuted" style={styles.text}>
                Provisional until a dish has had 5 duels
            </Text>
        </View>
    );
}
