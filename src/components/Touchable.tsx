import type {ReactElement} from 'react';
import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {opacities} from '../styles/metrics';

interface Props extends Omit<PressableProps, 'style' | 'disabled'> {
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
    pressed: {opacity: opacities.pressed},
    disabled: {opacity: opacities.disabled},
});

/** The base of every control: a button role with pressed and disabled states. */
export function Touchable({isDisabled = false, style, ...pressableProps}: Props): ReactElement {
    const isBusy = pressableProps['aria-busy'] === true;

    return (
        <Pressable
            role="button"
            disabled={isDisabled || isBusy}
            style={({pressed}) => [style, pressed && styles.pressed, isDisabled && !isBusy && styles.disabled]}
            {...pressableProps}
        />
    );
}
