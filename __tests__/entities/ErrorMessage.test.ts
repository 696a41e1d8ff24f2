import {ApiError, type ErrorCode} from '../../src/entities/ApiError';
import {getErrorMessage} from '../../src/entities/ErrorMessage';

test('includes the reason for a suspension', () => {
    const error = new ApiError('account_suspended', 'suspended', {details: {reason: 'Restaurant photos'}});

    expect(getErrorMessage(error)).toContain('Reason: Restaurant photos');
});

test('says when a rate limit ends', () => {
    const error = new ApiError('rate_limited', 'limited', {details: {retryAfterSeconds: 601}});

    expect(getErrorMessage(error)).toContain('Try again in 11 minutes.');
});

test.each([
    ['a code from a newer server', new ApiError('future_code' as ErrorCode, 'technical text')],
    ['a programming error', new TypeError('technical text')],
])('shows a general message for %s', (_description, error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});
