import {countGraphemes} from 'unicode-segmenter/grapheme';
import {createTextSchema, INVISIBLE_CHARACTERS} from '../common/schemas.js';

const MIN_LENGTH = 3;
const BIDIRECTIONAL_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/;

/** The form in which names must be unique: without case, Unicode variants, invisible characters or repeated spaces. */
export function normalizeDisplayName(displayName: string): string {
    return (
        displayName
            .replace(INVISIBLE_CHARACTERS, '')
            .normalize('NFKC')
            // The round trip through upper case folds letters such as ß and final sigma.
            .toLowerCase()
            .toUpperCase()
            .toLowerCase()
            .normalize('NFKC')
            .replace(/\s+/g, ' ')
            .trim()
    );
}

export const displayNameSchema = createTextSchema({minLength: MIN_LENGTH, maxLength: 24})
    .refine(name => !BIDIRECTIONAL_OVERRIDES.test(name), 'must not contain bidirectional overrides')
    .superRefine((name, context) => {
        if (countGraphemes(normalizeDisplayName(name)) < MIN_LENGTH) {
            context.addIssue({code: 'too_small', origin: 'string', minimum: MIN_LENGTH});
        }
    });
