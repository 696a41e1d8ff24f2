import {makeStyles} from '@rneui/themed';
import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {radii, sizes, spacing} from '../styles/metrics';
import {typography} from '../styles/typography';
import {useColors} from '../styles/useColors';

export interface InputProps extends TextInputProps {
    ref?: Ref<TextInput>;
    leading?: ReactNode;
    trailing?: ReactNode;
    isInvalid?: boolean;
}

const useStyles = makeStyles(({colors}) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.md + 2,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.field,
        backgroundColor: colors.surface,
    },
    focusedBox: {borderColor: colors.text},
    invalidBox: {borderColor: colors.negative},
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.button - 2,
        paddingVertical: spacing.md,
        paddingLeft: 0,
        paddingRight: spacing.md,
        fontSize: typography.body.fontSize,
        color: colors.text,
        // The border of the box indicates focus.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multilineInput: {minHeight: 108, lineHeight: typography.body.lineHeight, textAlignVertical: 'top'},
}));

/** The bordered text box inside `TextField` and `SearchField`. */
export function Input({leading, trailing, isInvalid, onFocus, onBlur, style, ...inputProps}: InputProps): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);

    return (
        <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
            {leading}
            <TextInput
                maxFontSizeMultiplier={2}
                placeholderTextColor={colors.textMuted}
                selectionColor={colors.primary}
                onFocus={event => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={event => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
                {...inputProps}
            />
            {trailing}
        </View>
    );
}
