export const EMAIL_CODE_LENGTH = 6;

const DIGIT = /\p{Nd}/u;

/** Also repairs an address that was typed in full-width characters, or pasted with invisible ones. */
export function normalizeEmail(input: string): string {
    return input
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .trim()
        .toLowerCase();
}

/** Catches typing mistakes before a request. The server decides which addresses are valid. */
export function isPlausibleEmail(email: string): boolean {
    return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email);
}

/** Unicode encodes the digits of each script in a run that starts at zero. */
function getDigitValue(digit: string): number {
    const codePoint = digit.codePointAt(0) ?? 0;
    let offset = 0;
    while (DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
        offset += 1;
    }
    return offset % 10;
}

/** Reads a code from typed or pasted text, such as "123 456" or the whole line of the email, in the digits of any script. */
export function extractEmailCode(input: string): string {
    return [...input]
        .filter(character => DIGIT.test(character))
        .slice(0, EMAIL_CODE_LENGTH)
        .map(getDigitValue)
        .join('');
}

/** Reads the code field after an edit. A whole code that is pasted after `previousCode` replaces it. */
export function readCodeInput(input: string, previousCode: string): string {
    const appendedCode = input.startsWith(previousCode) ? extractEmailCode(input.slice(previousCode.length)) : '';
    return appendedCode.length === EMAIL_CODE_LENGTH ? appendedCode : extractEmailCode(input);
}
