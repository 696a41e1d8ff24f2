import {type PropsWithChildren, type ReactElement, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {usePlatform} from '../platform/PlatformContext';
import {radii, spacing} from '../styles/metrics';
import type {DishImageProps} from './DishImage';
import {IconButton} from './IconButton';
import {PlaybackButton} from './PlaybackButton';
import {usePlayback} from './usePlayback';
import {ZoomableView} from './ZoomableView';

interface Props extends Omit<DishImageProps, 'aspectRatio'> {
    resizeMode?: 'cover' | 'contain';
    isPaused?: boolean;
    isZoomable?: boolean;
    /** Adds play and sound buttons to a video. */
    hasSoundControl?: boolean;
}

const styles = StyleSheet.create({
    frame: {overflow: 'hidden', borderRadius: radii.card},
    hiddenVideo: {opacity: 0},
    controls: {position: 'absolute', top: spacing.xs, right: spacing.xs, flexDirection: 'row'},
});

/** A photo, or a video that loops muted over its poster. With Reduce Motion a video waits for the play button. */
export function MediaView({
    media,
    rendition = 'poster',
    resizeMode = 'cover',
    isPaused = false,
    isZoomable = false,
    hasSoundControl = false,
    style,
    children,
}: PropsWithChildren<Props>): ReactElement {
    const {Video} = usePlatform().views;
    const playback = usePlayback();
    const [isMuted, setIsMuted] = useState(true);
    const [readyUrl, setReadyUrl] = useState<string>();
    const isVideo = media.type === 'video';
    // The card rendition is usually cached, and shows until the larger one has loaded over it.
    const imageUrls = [...new Set([media.cardUrl, media[`${rendition}Url`]])];

    const layers = (
        <>
            {imageUrls.map(uri => (
                <Image
                    key={uri}
                    aria-hidden
                    accessibilityIgnoresInvertColors
                    source={{uri}}
                    resizeMode={resizeMode}
                    fadeDuration={0}
                    style={StyleSheet.absoluteFill}
                />
            ))}
            {isVideo && (
                <Video
                    key={media.url}
                    uri={media.url}
                    isPaused={isPaused || !playback.isPlaying}
                    isMuted={isMuted}
                    resizeMode={resizeMode}
                    onReadyForDisplay={() => setReadyUrl(media.url)}
                    style={[StyleSheet.absoluteFill, readyUrl !== media.url && styles.hiddenVideo]}
                />
            )}
        </>
    );

    return (
        <View style={[styles.frame, resizeMode === 'cover' && {backgroundColor: media.dominantColor}, style]}>
            {isZoomable ? <ZoomableView>{layers}</ZoomableView> : layers}
            {children}
            {isVideo && hasSoundControl && (
                <View style={styles.controls}>
                    <PlaybackButton playback={playback} />
                    <IconButton
                        variant="overlay"
                        icon={isMuted ? 'volume-x' : 'volume-2'}
                        label={isMuted ? 'Turn sound on' : 'Turn sound off'}
                        onPress={() => setIsMuted(!isMuted)}
                    />
                </View>
            )}
        </View>
    );
}
