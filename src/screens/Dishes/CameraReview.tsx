import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import type {LocalMedia} from '../../platform/LocalMedia';
import {usePlatform} from '../../platform/PlatformContext';
import {spacing} from '../../styles/metrics';
import {CameraLayout} from './CameraLayout';

interface Props {
    media: LocalMedia;
    onRetake(): void;
    onAccept(): void;
}

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs},
    button: {flex: 1},
});

export function CameraReview({media: {mediaType, uri}, onRetake, onAccept}: Props): ReactElement {
    const {Video} = usePlatform().views;
    const isVisible = useIsScreenVisible();

    const controls = (
        <View style={styles.buttons}>
            <Button title="Retake" variant="secondary" style={styles.button} onPress={onRetake} />
            <Button title={`Use ${mediaType}`} style={styles.button} onPress={onAccept} />
        </View>
    );

    return (
        <CameraLayout controls={controls}>
            <View accessible role="img" aria-label={`Your ${mediaType}`} style={StyleSheet.absoluteFill}>
                {mediaType === 'photo' ? (
                    <Image source={{uri}} resizeMode="contain" style={StyleSheet.absoluteFill} />
                ) : (
                    <Video
                        uri={uri}
                        isPaused={!isVisible}
                        isMuted={false}
                        resizeMode="contain"
                        style={StyleSheet.absoluteFill}
                    />
                )}
            </View>
        </CameraLayout>
    );
}
