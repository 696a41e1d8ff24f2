import {type PropsWithChildren, type ReactElement, useMemo, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {INITIAL_ZOOM, scaleZoom, translateZoom, type Zoom} from '../utils/zoom';

const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. Pinch or double tap to zoom, and drag to pan. */
export function ZoomableView({children}: PropsWithChildren): ReactElement {
    const [frame, setFrame] = useState({width: 0, height: 0});
    const [scale] = useState(() => new Animated.Value(INITIAL_ZOOM.scale));
    const [translation] = useState(() => new Animated.ValueXY());

    const gesture = useMemo(() => {
        let zoom = INITIAL_ZOOM;

        function applyZoom(nextZoom: Zoom): void {
            zoom = nextZoom;
            scale.setValue(zoom.scale);
            translation.setValue(zoom);
        }

        const pinch = Gesture.Pinch()
            .runOnJS(true)
            .onChange(event =>
                applyZoom(scaleZoom(zoom, event.scaleChange, {x: event.focalX, y: event.focalY}, frame)),
            );
        const pan = Gesture.Pan()
            .runOnJS(true)
            .averageTouches(true)
            .onChange(event => applyZoom(translateZoom(zoom, {x: event.changeX, y: event.changeY}, frame)));
        const doubleTap = Gesture.Tap()
            .runOnJS(true)
            .numberOfTaps(2)
            .maxDistance(20)
            .onStart(event =>
                applyZoom(zoom.scale > 1 ? INITIAL_ZOOM : scaleZoom(zoom, DOUBLE_TAP_SCALE, event, frame)),
            );
        return Gesture.Simultaneous(pinch, pan, doubleTap);
    }, [frame, scale, translation]);

    return (
        <GestureDetector gesture={gesture}>
            <View
                collapsable={false}
                onLayout={event => setFrame(event.nativeEvent.layout)}
                style={StyleSheet.absoluteFill}>
                <Animated.View
                    testID="zoomable-content"
                    style={[StyleSheet.absoluteFill, {transform: [...translation.getTranslateTransform(), {scale}]}]}>
                    {children}
                </Animated.View>
            </View>
        </GestureDetector>
    );
}
