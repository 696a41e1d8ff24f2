import type {TestApp} from './TestApp';
import type {TestServer} from './TestServer';

/** Files one report each from `reporterCount` new users. */
export async function addReports(server: TestServer, targetType: 'dish' | 'user', targetId: string, reporterCount = 1) {
    for (let index = 0; index < reporterCount; index += 1) {
        const {api} = await server.createUser();
        await api.POST('/reports', {body: {targetType, targetId, reason: 'spam', note: ''}});
    }
}

export async function openChefProfile(app: TestApp, displayName: string) {
    await app.selectTab('Discover');
    await app.screen.getByRole('searchbox').fill(displayName);
    await app
        .getButton(new RegExp(`^${displayName}`))
        .first()
        .click();
    await app.expectScreen('Profile/PublicProfile');
}

export async function chooseMenuAction(app: TestApp, title: string) {
    await app.screen.getByRole('button', {name: /^More/}).click();
    await app.overlay.getByRole('button', {name: title, exact: true}).click();
}

export async function confirmDialog(app: TestApp, question: RegExp, confirmTitle: string) {
    await app.overlay.filter({hasText: question}).getByRole('button', {name: confirmTitle, exact: true}).click();
}

export async function sendReport(app: TestApp, reason: RegExp, note = '') {
    await app.screen.getByRole('radio', {name: reason}).click();
    await app.getField('Note (optional)').fill(note);
    await app.getButton('Send report').click();
    await app.overlay.getByText('A moderator will take a look').waitFor();
}

export async function openSettingsRow(app: TestApp, title: string) {
    await app.selectTab('Profile');
    await app.getButton('Settings').click();
    await app.getButton(title).click();
}

export async function openModerationQueue(app: TestApp) {
    await app.selectTab('Profile');
    await app.getButton(/^Moderation queue/).click();
    await app.expectScreen('Moderation/ModerationQueue');
}
