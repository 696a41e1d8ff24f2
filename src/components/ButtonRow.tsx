import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from './accessibilitySettings';
import {AdaptiveRow} from './AdaptiveRow';

const styles = StyleSheet.create({
    cell: {flex: 1},
});

/** Buttons of equal width, which stack with large text. */
export function ButtonRow({children}: PropsWithChildren): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <AdaptiveRow>
            {Children.map(children, button => button && <View style={!isLargeText && styles.cell}>{button}</View>)}
        </AdaptiveRow>
    );
}
