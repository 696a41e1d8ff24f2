import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radii, sizes, spacing} from '../styles/metrics';
import {useIsLargeText} from './accessibilitySettings';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value> {
    options: readonly {value: Value; label: string}[];
    value: Value;
    onChange: (value: Value) => void;
}

const THUMB_INSET = 3;

const useStyles = makeStyles(({colors}) => ({
    track: {flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.surfaceMuted},
    segment: {flexGrow: 1, flexShrink: 1, flexBasis: 0, minHeight: sizes.touchTarget, padding: THUMB_INSET},

    thumb: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        borderRadius: radii.field - THUMB_INSET,
    },
    selectedThumb: {borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface},
}));

/** Approximates the label's width with its padding, in characters. The limit protects the other labels. */
function getWidthWeight(label: string): number {
    return Math.min(label.length + 3, 12);
}

export function SegmentedControl<Value extends string | number>({
    options,
    value,
    onChange,
}: Props<Value>): ReactElement {
    const styles = useStyles();
    const isLargeText = useIsLargeText();

    return (
        <View role="tablist" style={styles.track}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isLargeText && {flexGrow: getWidthWeight(option.label)}]}>
                        <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
                            <Text
                                variant="captionStrong"
                                color={isSelected ? 'text' : 'textMuted'}
                                align="center"
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.3}>
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
