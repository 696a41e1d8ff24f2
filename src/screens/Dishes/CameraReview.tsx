import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import type {LocalMedia} from '../../platform/LocalMedia';
import {usePlatform} from '../../platform/PlatformContext';
import {CameraLayout} from './CameraLayout';

interface Props {
    media: LocalMedia;
    onRetake(): void;
    onAccept(): void;
}

export function CameraReview({media: {mediaType, uri}, onRetake, onAccept}: Props): ReactElement {
    const {Video} = usePlatform().views;
    const isVisible = useIsScreenVisible();

    const controls = (
        <ButtonRow>
            <Button title="Retake" variant="secondary" onPress={onRetake} />
            <Button title={`Use ${mediaType}`} onPress={onAccept} />
        </ButtonRow>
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
