import {expect, type Locator} from '@playwright/test';

import type {TestApp} from './TestApp';

export async function openThread(app: TestApp, peerName: string): Promise<void> {
    await app.getButton(/^Messages/).click();
    await app.getButton(new RegExp(`^${peerName},`)).click();
    await app.expectScreen('Messages/Thread');
}

export async function sendMessage(app: TestApp, body: string): Promise<void> {
    await app.getField('Message').fill(body);
    await app.getButton('Send').click();
    await expect(app.getField('Message')).toHaveValue('');
}

/** Newest first, because the list is inverted. */
export function getMessageBodies(app: TestApp): Locator {
    return app.screen.getByTestId('message-body');
}

/** Resolves once the app's socket is connected, so that it receives whatever happens next. */
export async function signInAndConnect(app: TestApp, user: {token: string}): Promise<void> {
    const firstFrame = app.page.waitForEvent('websocket').then(socket => socket.waitForEvent('framereceived'));
    await app.signInAs(user);
    await firstFrame;
}
