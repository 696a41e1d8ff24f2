import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Video, {ViewType} from 'react-native-video';

import type {VideoProps} from '../NativeViews';
import {useIsAudioSessionReserved} from './audioSession';

export function NativeVideo(props: VideoProps): ReactElement {
    const {uri, isPaused, isMuted, resizeMode, style, onReadyForDisplay} = props;
    const isAudioSessionReserved = useIsAudioSessionReserved();
    return (
        <View style={style} pointerEvents="none">
            <Video
                source={{uri}}
                style={StyleSheet.absoluteFill}
                resizeMode={resizeMode}
                paused={isPaused}
                muted={isMuted}
                repeat
                // A muted loop must not interrupt the user's music or the other card's video.
                disableFocus={isMuted}
                mixWithOthers={isMuted ? 'mix' : 'duck'}
                ignoreSilentSwitch={isMuted ? 'inherit' : 'ignore'}
                disableAudioSessionManagement={isAudioSessionReserved}
                preventsDisplaySleepDuringVideoPlayback={!isMuted}
                // Android's default SurfaceView is not clipped to its card. Version 6.19 ignores this prop: see patches/.
                viewType={ViewType.TEXTURE}
                shutterColor="transparent"
                onReadyForDisplay={onReadyForDisplay}
            />
        </View>
    );
}
