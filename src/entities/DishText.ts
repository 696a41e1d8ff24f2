import {foldSearchText} from '../utils/foldSearchText';
import {validateLength, validateRequiredText} from './TextValidation';

export const MAX_TITLE_LENGTH = 60;
export const MAX_STORY_LENGTH = 500;

/** Returns the message for the user, or undefined when the title is valid. */
export function validateTitle(title: string): string | undefined {
    return validateRequiredText(title, MAX_TITLE_LENGTH, 'Give your dish a title.');
}

export function validateStory(story: string): string | undefined {
    return validateLength(story, MAX_STORY_LENGTH);
}

/** Ignores case, diacritics and punctuation. A name without letters or digits is compared as typed. */
export function containsDisplayName(text: string, displayName: string): boolean {
    const foldedName = foldSearchText(displayName);
    if (foldedName === '') {
        return text.includes(displayName);
    }
    // Folding leaves nothing to escape, and turns a possessive into a trailing s. Only Latin letters continue a word,
    // because some scripts have no spaces.
    return new RegExp(`(^|[^a-z])${foldedName}s?($|[^a-z])`).test(foldSearchText(text));
}
