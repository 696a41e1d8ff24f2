export const EMAIL_CODE_LENGTH = 6;

export function normalizeEmail(input: string): string {
    return input.trim().toLowerCase();
}

/** Catches typing mistakes before a request. The server decides which addresses are valid. */
export function isPlausibleEmail(email: string): boolean {
    return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email);
}

/** Reads a code from typed or pasted text, such as "123 456" or the whole line of the email. */
export function extractEmailCode(input: string): string {
    return input.normalize('NFKC').replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
