import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from './accessibilitySettings';
import {Card} from './Card';
import {Text} from './Text';

interface Props {
    stats: readonly {label: string; value: string}[];
}

/** Columns are equally wide, unless a value has more characters than this. */
const MIN_COLUMN_LENGTH = 7;

const styles = StyleSheet.create({
    card: {flexDirection: 'row'},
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
                    style={!isLargeText && {flex: Math.max(value.length, MIN_COLUMN_LENGTH)}}>
                    <Text variant="title" align="center" numberOfLines={1} adjustsFontSizeToFit>
                        {value}
                    </Text>
                    <Text variant="caption" color="textMuted" align="center" numberOfLines={isLargeText ? 2 : 1}>
                        {label}
                    </Text>
                </View>
            ))}
        </Card>
    );
}
