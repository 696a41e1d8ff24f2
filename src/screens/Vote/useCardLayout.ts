import {useWindowDimensions} from 'react-native';

import {spacing} from '../../styles/metrics';
import {typography} from '../../styles/typography';

interface CardLayout {
    /** Lines that the title and the story share. */
    lineCount: number;
    titleVariant: 'heading' | 'subheading';
    avatarSize: number;
    textScale: number;
    /** The `maxFontSizeMultiplier` of a card's text. */
    maxFontScale: number;
    minMediaHeight: number;
    textHeight: number;
    ownerHeight: number;
}

export const CARD_GAP = spacing.sm + 2;
/** A half-width card cannot hold larger text. The full-screen view has the whole text at any size. */
const MAX_CARD_FONT_SCALE = 1.5;
/** The window width, in points at a text size of 100%, below which a long word no longer fits a card. */
const MIN_SCALED_WINDOW_WIDTH = 260;
export const MAX_TITLE_LINE_COUNT = 3;

const MIN_MEDIA_HEIGHT = 130;
const NARROW_WINDOW_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 700;

/** The heights depend on the device only, so that both photos are equally large, in every pair and in the reveal. */
export function useCardLayout(): CardLayout {
    const {width, height, fontScale} = useWindowDimensions();
    const maxFontScale = Math.min(MAX_CARD_FONT_SCALE, width / MIN_SCALED_WINDOW_WIDTH);
    const textScale = Math.min(fontScale, maxFontScale);
    const lineCount = height / textScale < SHORT_WINDOW_HEIGHT ? 4 : 6;
    const isNarrow = width / textScale < NARROW_WINDOW_WIDTH;
    const titleVariant = isNarrow ? 'subheading' : 'heading';
    const titleHeight = MAX_TITLE_LINE_COUNT * typography[titleVariant].lineHeight;
    const storyHeight = (lineCount - MAX_TITLE_LINE_COUNT) * typography.caption.lineHeight;

    return {
        lineCount,
        titleVariant,
        avatarSize: isNarrow ? 24 : 32,
        textScale,
        maxFontScale,
        minMediaHeight: MIN_MEDIA_HEIGHT * textScale,
        textHeight: (titleHeight + storyHeight) * textScale + spacing.xl,
        ownerHeight: 2 * typography.caption.lineHeight * textScale + spacing.lg,
    };
}
