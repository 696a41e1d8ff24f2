import type {CurrentUser} from '../../src/entities/User';

const DAY_SECONDS = 24 * 60 * 60;

export function createTestUser(overrides: Partial<CurrentUser> = {}): CurrentUser {
    return {
        id: 'user-1',
        email: 'ada@example.com',
        displayName: 'ada_cooks',
        bio: '',
        avatarUrl: null,
        cityId: null,
        cityName: null,
        region: null,
        role: 'member',
        status: 'active',
        suspensionReason: null,
        isProfileHidden: false,
        cacheVersion: 0,
        ...overrides,
    };
}

/** The app only decodes tokens, so this one has no valid signature. */
export function createTestToken({userId = 'user-1', remainingDays = 30} = {}) {
    const claims = {sub: userId, exp: Math.floor(Date.now() / 1000) + remainingDays * DAY_SECONDS};
    return `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}
