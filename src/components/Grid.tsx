import {Children, isValidElement, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/metrics';
import {useIsLargeText} from './accessibilitySettings';

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginHorizontal: -spacing.md / 2},
    cell: {width: '50%', paddingHorizontal: spacing.md / 2},
    wideCell: {width: '100%'},
});

/** Two columns for a few tiles, or one with large text. For an unbounded set, use the `grid` layout of `PagedList`. */
export function Grid({children}: PropsWithChildren): ReactElement {
    const isLargeText = useIsLargeText();
    const tiles = Children.toArray(children).filter(isValidElement);

    return (
        <View style={styles.grid}>
            {tiles.map(tile => (
                <View key={tile.key} style={[styles.cell, isLargeText && styles.wideCell]}>
                    {tile}
                </View>
            ))}
        </View>
    );
}
