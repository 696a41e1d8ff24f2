const RADIX = 16;

/** Returns a version 4 UUID. Hermes has no `crypto`, so the result is unique but must not be used as a secret. */
export function createRandomId(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
        Math.floor(Math.random() * RADIX).toString(RADIX),
    );
}
