import {Switch} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {opacities, spacing} from '../styles/metrics';
import {useColors} from '../styles/useColors';
import {ListRow, type ListRowProps} from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

const styles = StyleSheet.create({
    disabled: {opacity: opacities.disabled},
});

export function SwitchRow({isOn, onChange, isDisabled, ...rowProps}: Props): ReactElement {
    const colors = useColors();

    return (
        <ListRow
            {...rowProps}
            numberOfLines={0}
            // The whole row is the touch target, and the switch alone is the accessible control.
            aria-hidden
            tabIndex={-1}
            isDisabled={isDisabled}
            onPress={() => onChange(!isOn)}
            action={
                <View style={isDisabled && styles.disabled}>
                    <Switch
                        // The native switch ignores `aria-label`.
                        accessibilityLabel={rowProps.title}
                        value={isOn}
                        disabled={isDisabled}
                        hitSlop={spacing.sm}
                        thumbColor={colors.onMedia}
                        trackColor={{true: colors.primary, false: colors.textMuted}}
                        onValueChange={onChange}
                    />
                </View>
            }
        />
    );
}
