/** Letters that Unicode does not decompose into a base letter and a combining mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ħ: 'h',
    ı: 'i',
    ə: 'a',
    ǝ: 'a',
};
const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'`‘’ʻʼ]/g;
const SEPARATORS = /[^\p{L}\p{N}]+/gu;

/** Returns lower-case words without diacritics or punctuation, separated by single spaces. */
export function foldSearchText(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
        .replace(/[^ -~]/g, letter => LETTER_REPLACEMENTS[letter] ?? letter)
        .replace(SEPARATORS, ' ')
        .trim();
}
