import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {LocalMediaType} from '../../platform/LocalMedia';
import {sizes, spacing} from '../../styles/metrics';

interface Props {
    value: LocalMediaType;
    isDisabled: boolean;
    onChange(value: LocalMediaType): void;
}

const MODES = [
    {mediaType: 'photo', label: 'Photo'},
    {mediaType: 'video', label: 'Video'},
] as const;

const styles = StyleSheet.create({
    tabs: {flexDirection: 'row', justifyContent: 'center'},
    tab: {minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg},
});

export function CameraModeTabs({value, isDisabled, onChange}: Props): ReactElement {
    return (
        <View role="tablist" style={styles.tabs}>
            {MODES.map(({mediaType, label}) => (
                <Touchable
                    key={mediaType}
                    role="tab"
                    aria-selected={mediaType === value}
                    isDisabled={isDisabled}
                    style={styles.tab}
                    onPress={() => onChange(mediaType)}>
                    <Text variant="bodyStrong" color={mediaType === value ? 'accent' : 'onMedia'}>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}
