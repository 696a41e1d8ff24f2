import {countCharacters} from '../utils/countCharacters';

export const INVALID_TEXT_MESSAGE = "That text has characters we can't show.";

export function describeLengthLimit(maxLength: number): string {
    return `Keep it to ${maxLength} characters or fewer.`;
}

/** `errors` holds a message, or undefined, for each field of a form. */
export function hasErrors(errors: object): boolean {
    return Object.values(errors).some(Boolean);
}

/** Returns the message for the user, or undefined when the text is valid. */
export function validateLength(text: string, maxLength: number): string | undefined {
    return countCharacters(text) > maxLength ? describeLengthLimit(maxLength) : undefined;
}

export function validateRequiredText(text: string, maxLength: number, emptyMessage: string): string | undefined {
    return countCharacters(text) === 0 ? emptyMessage : validateLength(text, maxLength);
}
