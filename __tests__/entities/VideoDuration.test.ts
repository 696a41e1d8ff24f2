import {isVideoTooLong} from '../../src/entities/VideoDuration';

test('accepts a recording that overshoots 30 seconds by up to 0.2', () => {
    expect(isVideoTooLong(30.2)).toBe(false);
});

test('refuses a video above 30.2 seconds', () => {
    expect(isVideoTooLong(30.21)).toBe(true);
});

test('leaves a video of unknown duration to the server', () => {
    expect(isVideoTooLong(null)).toBe(false);
});
