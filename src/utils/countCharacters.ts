import {countGraphemes} from 'unicode-segmenter/grapheme';

/** Length of a text field as the server measures it: graphemes, after trimming and with CRLF as one. */
export function countCharacters(text: string): number {
    return countGraphemes(text.trim());
}
