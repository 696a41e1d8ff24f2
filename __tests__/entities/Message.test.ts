import {isMessageTooLong} from '../../src/entities/Message';

describe('isMessageTooLong', () => {
    test.each([
        ['1000 emoji', '👩‍👩‍👧‍👦'.repeat(1000), false],
        ['1001 letters', 'x'.repeat(1001), true],
        ['one letter whose marks exceed a frame', `x${'\u0301'.repeat(40_000)}`, true],
    ])('measures a body of %s', (_description, body, expectedResult) => {
        expect(isMessageTooLong(body)).toBe(expectedResult);
    });
});
