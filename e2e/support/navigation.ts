import type {TestApp} from './TestApp';

export function getDishLink(dishId: string): string {
    return `cloche://dishes/${dishId}`;
}

/** Presses a row or a dish in the Profile tab. */
export async function openFromProfile(app: TestApp, buttonName: string | RegExp): Promise<void> {
    await app.selectTab('Profile');
    await app.getButton(buttonName).first().click();
}

export async function openSettingsRow(app: TestApp, title: string): Promise<void> {
    await openFromProfile(app, 'Settings');
    await app.getButton(title).click();
}

export async function openChefProfile(app: TestApp, displayName: string): Promise<void> {
    await app.selectTab('Discover');
    await app.screen.getByRole('searchbox').fill(displayName);
    await app
        .getButton(new RegExp(`^${displayName}`))
        .first()
        .click();
    await app.expectScreen('Profile/PublicProfile');
}

export async function chooseMenuAction(app: TestApp, title: string): Promise<void> {
    await app.screen.getByRole('button', {name: /^More/}).click();
    await app.overlay.getByRole('button', {name: title, exact: true}).click();
}

export async function confirmDialog(app: TestApp, question: RegExp, confirmTitle: string): Promise<void> {
    await app.overlay.filter({hasText: question}).getByRole('button', {name: confirmTitle, exact: true}).click();
}
