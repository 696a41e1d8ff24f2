import {type ReactElement, useEffect, useRef} from 'react';
import {View} from 'react-native';

import type {VideoProps} from '../../../src/platform/NativeViews';
import {fillParentStyle} from './fillParentStyle';

export function BrowserVideo(props: VideoProps): ReactElement {
    const {uri, isPaused, isMuted, resizeMode, style, onReadyForDisplay} = props;
    const videoRef = useRef<HTMLVideoElement>(null);

    useEffect(() => {
        if (isPaused) {
            videoRef.current?.pause();
        } else {
            // play() rejects when a pause interrupts it.
            videoRef.current?.play().catch(() => undefined);
        }
    }, [isPaused, uri]);

    return (
        <View style={style}>
            <video
                ref={videoRef}
                src={uri}
                muted={isMuted}
                loop
                playsInline
                aria-hidden
                style={{...fillParentStyle, objectFit: resizeMode}}
                onLoadedData={() => onReadyForDisplay?.()}
            />
        </View>
    );
}
