import {openFromProfile} from './navigation';
import type {TestApp} from './TestApp';
import type {TestServer, TestUser} from './TestServer';

/** Files one report each from `reporterCount` new users. */
export async function addReports(server: TestServer, targetType: 'dish' | 'user', targetId: string, reporterCount = 1) {
    for (let index = 0; index < reporterCount; index += 1) {
        const {api} = await server.createUser();
        await api.POST('/reports', {body: {targetType, targetId, reason: 'spam', note: ''}});
    }
}

export async function sendReport(app: TestApp, reason: RegExp, note = '') {
    await app.screen.getByRole('radio', {name: reason}).click();
    await app.getField('Note (optional)').fill(note);
    await app.getButton('Send report').click();
    await app.overlay.getByText('A moderator will take a look').waitFor();
}

export async function openModerationQueue(app: TestApp) {
    await openFromProfile(app, /^Moderation queue/);
    await app.expectScreen('Moderation/ModerationQueue');
}

export async function blockUser({api}: TestUser, {id}: TestUser) {
    await api.PUT('/users/{id}/block', {params: {path: {id}}});
}
