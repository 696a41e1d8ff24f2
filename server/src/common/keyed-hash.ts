import {createHmac} from 'node:crypto';
import type {Config} from '../config/config.js';

/** HMAC-SHA-256 under the server's secret. `purpose` keeps a hash from being valid for another use. */
export function calculateKeyedHash(config: Config, purpose: string, value: string): string {
    return createHmac('sha256', config.env.JWT_SECRET).update(`${purpose}\0${value}`).digest('base64url');
}
