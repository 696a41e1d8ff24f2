import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from './accessibilitySettings';
import {Card} from './Card';
import {Text} from './Text';

interface Props {
    stats: readonly {label: string; value: string}[];
}

const styles = StyleSheet.create({
    card: {flexDirection: 'row'},
    stat: {flex: 1},
});

export function StatRow({stats}: Props): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <Card style={!isLargeText && styles.card}>
            {stats.map(({label, value}) => (
                <View
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label}: ${value}`}
                    style={!isLargeText && styles.stat}>
                    <Text variant="title" align="center" numberOfLines={1} adjustsFontSizeToFit>
                        {value}
                    </Text>
                    <Text variant="caption" color="textMuted" align="center" numberOfLines={2}>
                        {label}
                    </Text>
                </View>
            ))}
        </Card>
    );
}
