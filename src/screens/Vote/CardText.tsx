import {type ReactElement, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import type {BlindDish} from '../../entities/Matchup';
import {spacing} from '../../styles/metrics';
import {typography} from '../../styles/typography';
import {MAX_TITLE_LINE_COUNT, useCardLayout} from './useCardLayout';

interface Props {
    dish: BlindDish;
}

const styles = StyleSheet.create({
    container: {gap: spacing.xs, overflow: 'hidden', paddingHorizontal: spacing.md, paddingTop: spacing.md},
});

/** A block of fixed height, in which the story gets the lines that the title leaves. */
export function CardText({dish}: Props): ReactElement {
    const {lineCount, titleVariant, textHeight, textScale, maxFontScale} = useCardLayout();
    const [titleLineCount, setTitleLineCount] = useState(2);

    function measureTitle({nativeEvent}: LayoutChangeEvent): void {
        const measuredCount = Math.round(nativeEvent.layout.height / (typography[titleVariant].lineHeight * textScale));
        setTitleLineCount(Math.min(measuredCount, MAX_TITLE_LINE_COUNT));
    }

    return (
        <View style={[styles.container, {height: textHeight}]}>
            <Text
                variant={titleVariant}
                numberOfLines={MAX_TITLE_LINE_COUNT}
                maxFontSizeMultiplier={maxFontScale}
                onLayout={measureTitle}>
                {dish.title}
            </Text>
            <Text
                variant="caption"
                color="textMuted"
                numberOfLines={lineCount - titleLineCount}
                maxFontSizeMultiplier={maxFontScale}>
                {dish.story}
            </Text>
        </View>
    );
}
