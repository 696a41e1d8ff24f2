import type {ReactElement, Ref} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import type {ColorName} from '../styles/colors';
import {typography, type TextVariant} from '../styles/typography';
import {useColors} from '../styles/useColors';

interface Props extends TextProps {
    ref?: Ref<NativeText>;
    variant?: TextVariant;
    color?: ColorName;
    align?: 'center' | 'right';
}

const MAX_FONT_SCALE = 2;
/** Titles grow less than body text, as the system's do, so that a long word still fits a line. */
const MAX_FONT_SIZE = 40;

export function Text({variant = 'body', color = 'text', align, style, ...textProps}: Props): ReactElement {
    const colors = useColors();

    return (
        <NativeText
            maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typography[variant].fontSize)}
            style={[typography[variant], {color: colors[color], textAlign: align}, style]}
            {...textProps}
        />
    );
}
