import {describe, expect, it} from 'vitest';
import {SessionsService} from '../../src/auth/sessions.service.js';
import {setUpTestServer} from '../support/test-server.js';

const server = setUpTestServer();
const PATH = '/me/notification-preferences';

async function createTwoDevices() {
    const user = await server.factories.createUser();
    const phone = server.getClient(user);
    const tablet = server.getClient(await server.app.get(SessionsService).startSession(user.id));
    await phone.patch(PATH, {pushToken: 'phone-token'});
    return {phone, tablet};
}

describe('notification preferences', () => {
    it('start with every toggle on', async () => {
        const {body} = await (await server.createClient()).get(PATH);

        expect(body).toEqual({
            firstVote: true,
            rankChange: true,
            follower: true,
            message: true,
            competition: true,
            updateReminder: true,
            pushToken: null,
        });
    });

    it('keep the fields that a change omits', async () => {
        const {phone} = await createTwoDevices();
        await phone.patch(PATH, {follower: false});

        const {body} = await phone.patch(PATH, {updateReminder: false});

        expect(body).toMatchObject({follower: false, updateReminder: false, message: true, pushToken: 'phone-token'});
    });

    it.each([{follower: 'no'}, {pushToken: 'a\0b'}, {pushToken: 'x'.repeat(513)}])(
        'refuse bad input %#',
        async body => {
            const {phone} = await createTwoDevices();

            expect((await phone.patch(PATH, body)).status).toBe(400);
        },
    );
});

describe('the push token', () => {
    it('is cleared when its device signs out', async () => {
        const {phone, tablet} = await createTwoDevices();

        await phone.delete('/auth/sessions/current');

        expect((await tablet.get(PATH)).body.pushToken).toBeNull();
    });

    it('is kept when another device signs out', async () => {
        const {phone, tablet} = await createTwoDevices();

        await tablet.delete('/auth/sessions/current');

        expect((await phone.get(PATH)).body.pushToken).toBe('phone-token');
    });

    it('moves to the account that saves it last', async () => {
        const {phone} = await createTwoDevices();

        await (await server.createClient()).patch(PATH, {pushToken: 'phone-token'});

        expect((await phone.get(PATH)).body.pushToken).toBeNull();
    });
});
