import {describe, expect, it} from 'vitest';
import {PORTLAND_OREGON} from '../support/cities.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

async function updateProfile(changes, userOverrides = {}) {
    const user = await server.factories.createUser(userOverrides);
    return (await server.getClient(user).patch('/me', changes)).body;
}

describe('displayName', () => {
    it('is shown as typed, without padding', async () => {
        expect((await updateProfile({displayName: '  Zoë McCook '})).displayName).toBe('Zoë McCook');
    });

    it.each([
        ['case', 'ZOË STRASSE'],
        ['Unicode normalization', 'Zoe\u0308 Straße'],
        ['full-width letters', 'Ｚoë Straße'],
        ['invisible characters', 'Zo\u200bë Straße\u2060'],
        ['repeated spaces', 'Zoë  Straße'],
    ])('is taken when it differs only in %s', async (_description, displayName) => {
        await server.factories.createUser({displayName: 'Zoë Straße'});

        expect(await updateProfile({displayName})).toMatchObject({statusCode: 409, code: 'display_name_taken'});
    });

    it('can change its own case', async () => {
        expect((await updateProfile({displayName: 'SOCARRAT'}, {displayName: 'socarrat'})).displayName).toBe(
            'SOCARRAT',
        );
    });

    it('counts an emoji sequence as one character', async () => {
        const displayName = FAMILY_EMOJI.repeat(24);

        expect((await updateProfile({displayName})).displayName).toBe(displayName);
    });

    it.each([
        ['2 characters', 'Al', 'too_short'],
        ['only invisible characters', '\u3164\u3164\u3164', 'too_short'],
        ['25 characters', 'a'.repeat(25), 'too_long'],
        ['thousands of combining marks', `Ana${'\u0301'.repeat(2000)}`, 'too_long'],
        ['NUL', 'Ana\0Maria', 'invalid'],
        ['a right-to-left override', 'Ana\u202eMaria', 'invalid'],
    ])('is refused with %s', async (_description, displayName, expectedError) => {
        expect(await updateProfile({displayName})).toMatchObject({
            statusCode: 400,
            code: 'invalid_request',
            details: {fields: {displayName: expectedError}},
        });
    });
});

describe('bio', () => {
    it('stores CRLF as LF', async () => {
        expect((await updateProfile({bio: 'Rice.\r\nFire.\r\n'})).bio).toBe('Rice.\nFire.');
    });

    it('is refused with 161 characters', async () => {
        expect((await updateProfile({bio: 'a'.repeat(161)})).details.fields).toEqual({bio: 'too_long'});
    });
});

describe('cityId', () => {
    it('sets the region', async () => {
        expect(await updateProfile({cityId: PORTLAND_OREGON})).toMatchObject({
            cityName: 'Portland',
            region: {id: 'US.OR', name: 'Oregon', country: 'United States'},
        });
    });

    it('removes the location when null', async () => {
        expect(await updateProfile({cityId: null}, {cityId: PORTLAND_OREGON})).toMatchObject({
            cityId: null,
            region: null,
        });
    });

    it('is refused when unknown', async () => {
        expect((await updateProfile({cityId: 1})).details.fields).toEqual({cityId: 'invalid'});
    });
});

it('saves no field of a refused update', async () => {
    const api = await server.createClient({displayName: 'socarrat'});

    await api.patch('/me', {displayName: 'paprikash', cityId: 1});

    expect((await api.get('/me')).body.displayName).toBe('socarrat');
});

it('ignores a role in the request', async () => {
    expect((await updateProfile({role: 'admin'})).role).toBe('member');
});
