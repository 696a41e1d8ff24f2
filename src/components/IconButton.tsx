import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorName} from '../styles/colors';
import {radii, sizes} from '../styles/metrics';
import {useColors} from '../styles/useColors';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Variant = 'plain' | 'primary' | 'tonal' | 'overlay';

interface Props {
    icon: IconName;
    label: string;
    onPress: () => void;
    variant?: Variant;
    /** Overrides the icon color of `variant`. */
    color?: ColorName;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

const variantStyles: Record<Variant, {content: ColorName; background?: ColorName; diameter: number}> = {
    plain: {content: 'text', diameter: sizes.touchTarget},
    primary: {content: 'onPrimary', background: 'primary', diameter: sizes.touchTarget},
    tonal: {content: 'primary', background: 'primaryMuted', diameter: sizes.compactControl},
    overlay: {content: 'onMedia', background: 'scrim', diameter: sizes.compactControl},
};

const styles = StyleSheet.create({
    touchArea: {width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center'},
    circle: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.full},
});

export function IconButton({icon, label, onPress, variant = 'plain', color, isDisabled, style}: Props): ReactElement {
    const colors = useColors();
    const {content, background, diameter} = variantStyles[variant];

    return (
        <Touchable
            aria-label={label}
            isDisabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.touchArea, style]}>
            <View
                style={[
                    styles.circle,
                    {width: diameter, height: diameter},
                    background && {backgroundColor: colors[background]},
                ]}>
                <Icon name={icon} size={diameter / 2} color={color ?? content} />
            </View>
        </Touchable>
    );
}
