import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {PlaybackButton} from '../../components/PlaybackButton';
import {usePlayback} from '../../components/usePlayback';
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
    playbackButton: {position: 'absolute', top: spacing.xs, right: spacing.xs},
});

export function CameraReview({media: {mediaType, uri}, onRetake, onAccept}: Props): ReactElement {
    const {Video} = usePlatform().views;
    const isVisible = useIsScreenVisible();
    const playback = usePlayback();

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
                        isPaused={!isVisible || !playback.isPlaying}
                        isMuted={false}
                        resizeMode="contain"
                        style={StyleSheet.absoluteFill}
                    />
                )}
            </View>
            {mediaType === 'video' && (
                <View style={styles.playbackButton}>
                    <PlaybackButton playback={playback} />
                </View>
            )}
        </CameraLayout>
    );
}
