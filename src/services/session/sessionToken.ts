import {jwtDecode} from 'jwt-decode';

export const SESSION_TOKEN_KEY = 'sessionToken';

/** Tokens last 30 days, so any use of the app after the first week extends the session. */
const RENEWAL_WINDOW_MS = 23 * 24 * 60 * 60 * 1000;

interface SessionClaims {
    sub: string;
    exp: number;
}

function getRemainingLifetimeMs(token: string): number {
    return jwtDecode<SessionClaims>(token).exp * 1000 - Date.now();
}

export function readUserId(token: string): string {
    return jwtDecode<SessionClaims>(token).sub;
}

/** False for an expired or malformed token. */
export function isTokenUsable(token: string): boolean {
    try {
        return getRemainingLifetimeMs(token) > 0;
    } catch {
        return false;
    }
}

export function isRenewalDue(token: string): boolean {
    return getRemainingLifetimeMs(token) < RENEWAL_WINDOW_MS;
}
