import {INITIAL_ZOOM, scaleZoom, translateZoom} from '../../src/utils/zoom';

const frame = {width: 400, height: 600};
const center = {x: 200, y: 300};

describe('scaleZoom', () => {
    test('keeps the content under the focal point in position', () => {
        expect(scaleZoom(INITIAL_ZOOM, 2, {x: 100, y: 400}, frame)).toEqual({scale: 2, x: 100, y: -100});
    });

    test('limits the scale to 4', () => {
        expect(scaleZoom(INITIAL_ZOOM, 10, center, frame).scale).toBe(4);
    });

    test('centers the content when it is zoomed out fully', () => {
        const {scale, x, y} = scaleZoom({scale: 2, x: 150, y: 200}, 0.1, center, frame);

        expect([scale, x, y]).toEqual([1, 0, 0]);
    });
});

describe('translateZoom', () => {
    test('stops at the edges of the content', () => {
        expect(translateZoom({scale: 2, x: 0, y: 0}, {x: 900, y: -900}, frame)).toEqual({scale: 2, x: 200, y: -300});
    });
});
