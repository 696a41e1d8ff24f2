import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../platform/PlatformContext';
import {spacing} from '../styles/metrics';
import {DishImage, type DishImageProps} from './DishImage';
import {IconButton} from './IconButton';
import {MediaGradient} from './MediaGradient';
import {useReduceMotion} from './useReduceMotion';

interface Props extends DishImageProps {
    isPaused?: boolean;
    /** Adds play and sound buttons to a video. */
    hasSoundControl?: boolean;
}

const styles = StyleSheet.create({
    hiddenVideo: {opacity: 0},
    controls: {position: 'absolute', top: spacing.xs, right: spacing.xs, flexDirection: 'row'},
});

/** A photo, or a video that loops muted over its poster. With Reduce Motion a video waits for the play button. */
export function MediaView({
    isPaused = false,
    hasSoundControl = false,
    hasGradient = false,
    rendition = 'poster',
    children,
    ...imageProps
}: PropsWithChildren<Props>): ReactElement {
    const {Video} = usePlatform().views;
    const isMotionReduced = useReduceMotion();
    const [isMuted, setIsMuted] = useState(true);
    const [isPlaybackRequested, setIsPlaybackRequested] = useState<boolean>();
    const [readyUrl, setReadyUrl] = useState<string>();
    const {media, resizeMode = 'cover'} = imageProps;
    const isVideo = media.type === 'video';
    const isPlaying = isPlaybackRequested ?? !isMotionReduced;

    return (
        <DishImage rendition={rendition} {...imageProps}>
            {isVideo && (
                <Video
                    key={media.url}
                    uri={media.url}
                    isPaused={isPaused || !isPlaying}
                    isMuted={isMuted}
                    resizeMode={resizeMode}
                    onReadyForDisplay={() => setReadyUrl(media.url)}
                    style={[StyleSheet.absoluteFill, readyUrl !== media.url && styles.hiddenVideo]}
                />
            )}
            {hasGradient && <MediaGradient />}
            {children}
            {isVideo && hasSoundControl && (
                <View style={styles.controls}>
                    <IconButton
                        variant="overlay"
                        icon={isPlaying ? 'pause' : 'play'}
                        label={isPlaying ? 'Pause video' : 'Play video'}
                        onPress={() => setIsPlaybackRequested(!isPlaying)}
                    />
                    <IconButton
                        variant="overlay"
                        icon={isMuted ? 'volume-x' : 'volume-2'}
                        label={isMuted ? 'Turn sound on' : 'Turn sound off'}
                        onPress={() => setIsMuted(!isMuted)}
                    />
                </View>
            )}
        </DishImage>
    );
}
