import {countGraphemes} from 'unicode-segmenter/grapheme';
import {z} from 'zod';

/** Fits the longest emoji sequence, and bounds text that stacks combining marks on one grapheme. */
const MAX_BYTES_PER_GRAPHEME = 40;

export const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu;

export const idSchema = z.uuid().toLowerCase();

/** A response field: the service returns a Date and the client receives ISO 8601. */
export const instantOutputSchema = z
    .date()
    .transform(date => date.toISOString())
    .pipe(z.string().meta({format: 'date-time'}));

/** A request field: the client sends ISO 8601 and the service receives a Date. */
export const instantInputSchema = z.iso
    .datetime({offset: true})
    .transform(text => new Date(text))
    .pipe(z.date().min(new Date('2000-01-01')).max(new Date('3000-01-01')));

/** A response field: ratings are stored unrounded and sent rounded. */
export const ratingOutputSchema = z.number().overwrite(Math.round);

interface TextOptions {
    minLength?: number;
    maxLength: number;
    isMultiline?: boolean;
}

/** Text that a member typed. Lengths count graphemes, after trimming and normalizing line breaks. */
export function createTextSchema({minLength = 0, maxLength, isMultiline = false}: TextOptions): z.ZodString {
    return z
        .string()
        .overwrite(text => text.toWellFormed().trim())
        .overwrite(text => (isMultiline ? text.replace(/\r\n?/g, '\n') : text.replace(/[\r\n\t\u2028\u2029]+/g, ' ')))
        .refine(text => !text.includes('\0'), 'must not contain NUL')
        .superRefine((text, context) => {
            const graphemeCount = countGraphemes(text);
            const isBlank = text.replace(INVISIBLE_CHARACTERS, '').trim() === '';
            if ((isBlank ? 0 : graphemeCount) < minLength) {
                context.addIssue({code: 'too_small', origin: 'string', minimum: minLength});
            }
            if (graphemeCount > maxLength || Buffer.byteLength(text) > maxLength * MAX_BYTES_PER_GRAPHEME) {
                context.addIssue({code: 'too_big', origin: 'string', maximum: maxLength});
            }
        })
        .describe(`${minLength} to ${maxLength} graphemes`);
}
