import {countCharacters} from '../utils/countCharacters';
import {hasErrorCode} from './ApiError';
import {getErrorMessage} from './ErrorMessage';
import {describeLengthLimit, INVALID_TEXT_MESSAGE} from './TextValidation';

const MIN_DISPLAY_NAME_LENGTH = 3;
export const MAX_DISPLAY_NAME_LENGTH = 24;
export const MAX_BIO_LENGTH = 160;

export interface ProfileErrors {
    displayName?: string;
    bio?: string;
    /** An error that belongs to no text field. */
    form?: string;
}

const DISPLAY_NAME_MESSAGES = {
    too_short: `Use at least ${MIN_DISPLAY_NAME_LENGTH} characters.`,
    too_long: `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer.`,
    invalid: "That name has characters we can't show.",
};

export function validateProfile({displayName, bio}: {displayName: string; bio: string}): ProfileErrors {
    const errors: ProfileErrors = {};
    if (countCharacters(displayName) < MIN_DISPLAY_NAME_LENGTH) {
        errors.displayName = DISPLAY_NAME_MESSAGES.too_short;
    }
    if (countCharacters(displayName) > MAX_DISPLAY_NAME_LENGTH) {
        errors.displayName = DISPLAY_NAME_MESSAGES.too_long;
    }
    if (countCharacters(bio) > MAX_BIO_LENGTH) {
        errors.bio = describeLengthLimit(MAX_BIO_LENGTH);
    }
    return errors;
}

/** Assigns the error of a failed save to the field that caused it. */
export function getProfileErrors(error: unknown): ProfileErrors {
    if (hasErrorCode(error, 'display_name_taken')) {
        return {displayName: getErrorMessage(error)};
    }
    const fields = hasErrorCode(error, 'invalid_request') ? error.details?.fields : undefined;
    if (fields?.displayName) {
        return {displayName: DISPLAY_NAME_MESSAGES[fields.displayName]};
    }
    if (fields?.bio) {
        return {bio: fields.bio === 'too_long' ? describeLengthLimit(MAX_BIO_LENGTH) : INVALID_TEXT_MESSAGE};
    }
    return {form: getErrorMessage(error)};
}
