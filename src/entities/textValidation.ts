import {countCharacters} from '../utils/graphemes';

/** Returns the message for the user, or undefined when the text is valid. */
export function validateLength(text: string, maxLength: number): string | undefined {
    return countCharacters(text) > maxLength ? `Keep it to ${maxLength} characters or fewer.` : undefined;
}

export function validateRequiredText(text: string, maxLength: number, emptyMessage: string): string | undefined {
    return countCharacters(text) === 0 ? emptyMessage : validateLength(text, maxLength);
}
