import {makeStyles} from '@rneui/themed';
import {type ReactElement, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {Text} from '../../components/Text';
import {EMAIL_CODE_LENGTH, readCodeInput} from '../../entities/EmailSignIn';
import {radii, spacing} from '../../styles/metrics';

interface Props {
    code: string;
    isInvalid: boolean;
    onChange(code: string): void;
}

const useStyles = makeStyles(({colors}) => ({
    cells: {flexDirection: 'row', gap: spacing.sm},
    cell: {
        flex: 1,
        minHeight: 58,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: radii.field,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    activeCell: {borderWidth: 2, borderColor: colors.text},
    invalidCell: {borderColor: colors.negative},
    // iOS delivers no touches to a view whose opacity is 0.01 or less.
    input: {opacity: 0.02, color: 'transparent', fontSize: 16},
}));

/** One cell per digit, beneath a single invisible field, so that paste, autofill and screen readers work as usual. */
export function CodeInput({code, isInvalid, onChange}: Props): ReactElement {
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);
    const activeIndex = isFocused ? Math.min(code.length, EMAIL_CODE_LENGTH - 1) : null;

    return (
        <View>
            <View aria-hidden style={styles.cells}>
                {Array.from({length: EMAIL_CODE_LENGTH}, (_value, index) => (
                    <View
                        key={index}
                        style={[
                            styles.cell,
                            index === activeIndex && styles.activeCell,
                            isInvalid && styles.invalidCell,
                        ]}>
                        <Text variant="title">{code[index]}</Text>
                    </View>
                ))}
            </View>
            <TextInput
                aria-label="6-digit code"
                value={code}
                autoFocus
                caretHidden
                inputMode="numeric"
                autoComplete="one-time-code"
                style={[StyleSheet.absoluteFill, styles.input]}
                onChangeText={text => onChange(readCodeInput(text, code))}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
            />
        </View>
    );
}
