import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radii, sizes, spacing} from '../styles/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
    label: string;
    onPress: () => void;
    isSelected?: boolean;
    /** Defaults to `radio` when `isSelected` is given, otherwise to `button`. */
    role?: 'radio' | 'checkbox' | 'button';
    trailingIcon?: IconName;
    isDisabled?: boolean;
}

const useStyles = makeStyles(({colors}) => ({
    touchArea: {minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center'},
    shape: {
        minHeight: sizes.compactControl,
        maxWidth: sizes.maxChipWidth,
        marginVertical: spacing.xs,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs + 2,
        paddingHorizontal: spacing.md + 2,
        borderRadius: radii.full,
        backgroundColor: colors.surfaceMuted,
    },
    selectedShape: {backgroundColor: colors.text},
    label: {flexShrink: 1},
}));

export function Chip({
    label,
    onPress,
    isSelected,
    role = isSelected === undefined ? 'button' : 'radio',
    trailingIcon,
    isDisabled,
}: Props): ReactElement {
    const styles = useStyles();
    const color = isSelected ? 'background' : 'text';

    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : isSelected}
            isDisabled={isDisabled}
            onPress={() => onPress()}
            style={styles.touchArea}>
            <View style={[styles.shape, isSelected && styles.selectedShape]}>
                <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
                    {label}
                </Text>
                {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
            </View>
        </Touchable>
    );
}
