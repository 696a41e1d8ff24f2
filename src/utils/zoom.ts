import {clampValue} from './numbers';

interface Point {
    x: number;
    y: number;
}

interface Size {
    width: number;
    height: number;
}

/** A scale about the frame's center, followed by a translation. */
export interface Zoom extends Point {
    scale: number;
}

export const INITIAL_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

const MAX_SCALE = 4;

/** Moves the content by `offset`, but no further than its edges. */
export function translateZoom({scale, x, y}: Zoom, offset: Point, frame: Size): Zoom {
    const maxX = (frame.width * (scale - 1)) / 2;
    const maxY = (frame.height * (scale - 1)) / 2;
    return {scale, x: clampValue(x + offset.x, -maxX, maxX), y: clampValue(y + offset.y, -maxY, maxY)};
}

/** Scales by `factor`, keeping the content under `focalPoint`, in frame coordinates, where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, frame: Size): Zoom {
    const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
    const growth = scale / zoom.scale - 1;
    const offset = {
        x: (zoom.x + frame.width / 2 - focalPoint.x) * growth,
        y: (zoom.y + frame.height / 2 - focalPoint.y) * growth,
    };
    return translateZoom({...zoom, scale}, offset, frame);
}
