/** Returns undefined for invalid JSON, which the caller's schema then rejects. */
export function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}
