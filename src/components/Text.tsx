import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps} from 'react-native';
import type {ColorName} from '../styles/colors';
import {typography, type TextVariant} from '../styles/typography';
import {useColors} from '../styles/useColors';

interface Props extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'center' | 'right';
}

export function Text({variant = 'body', color = 'text', align, style, ...textProps}: Props): ReactElement {
    const colors = useColors();

    return (
        <NativeText
            maxFontSizeMultiplier={2}
            style={[typography[variant], {color: colors[color], textAlign: align}, style]}
            {...textProps}
        />
    );
}
