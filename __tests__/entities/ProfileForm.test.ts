import {ApiError} from '../../src/entities/ApiError';
import {getProfileErrors, validateProfile} from '../../src/entities/ProfileForm';

test('counts an emoji sequence as one character', () => {
    expect(validateProfile({displayName: '👩🏽‍🍳'.repeat(24), bio: ''})).toEqual({});
});

test.each([
    ['shorter than 3 characters after trimming', '  ab  ', 'Use at least 3 characters.'],
    ['longer than 24 characters', 'a'.repeat(25), 'Use 24 characters or fewer.'],
])('rejects a display name %s', (_description, displayName, expectedMessage) => {
    expect(validateProfile({displayName, bio: ''})).toEqual({displayName: expectedMessage});
});

test('rejects a bio longer than 160 characters', () => {
    expect(validateProfile({displayName: 'ada', bio: 'a'.repeat(161)})).toHaveProperty('bio');
});

test("assigns the server's field error to that field", () => {
    const error = new ApiError('invalid_request', 'invalid', {details: {fields: {displayName: 'too_short'}}});

    expect(getProfileErrors(error)).toEqual({displayName: 'Use at least 3 characters.'});
});
