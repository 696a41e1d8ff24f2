import {createHmac} from 'node:crypto';

/** HMAC-SHA-256. `purpose` keeps a hash from being valid for another use of the same secret. */
export function calculateKeyedHash(secret: string, purpose: string, value: string): string {
    return createHmac('sha256', secret).update(`${purpose}\0${value}`).digest('base64url');
}
