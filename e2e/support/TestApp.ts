import {expect, type FileChooser, type Locator, type Page} from '@playwright/test';

import type {DeviceSettings} from '../../dev/preview/deviceSettings';
import type {RouteName} from '../../src/navigation/routes';
import type {TabName} from '../../src/navigation/tabs';
import type {PermissionName} from '../../src/platform/Permissions';
import {QUERY_CACHE_KEY} from '../../src/services/query/queryPersistence';

const LAUNCH_ROUTE_NAME: RouteName = 'Auth/Launch';

/** One phone that runs the app. */
export class TestApp {
    /** The screen on top, with its bars. Covered screens stay in the page, so scope text queries to this. */
    readonly screen: Locator;
    /** The action sheets, confirmations and toasts. */
    readonly overlay: Locator;
    readonly uncaughtErrors: Error[] = [];

    constructor(readonly page: Page) {
        this.screen = page.getByTestId('visible-screen');
        this.overlay = page.getByTestId('overlay');
        page.on('pageerror', error => this.uncaughtErrors.push(error));
    }

    /** Starts or restarts the app with the device's stored data. `link` is the URL that launches it. */
    async launch(parameters: {token?: string; link?: string} = {}): Promise<void> {
        await this.page.goto(`http://127.0.0.1:${process.env.PREVIEW_PORT}/?${new URLSearchParams(parameters)}`);
        await expect(this.screen).toHaveAttribute('data-screen', new RegExp(`^(?!${LAUNCH_ROUTE_NAME}$)`));
    }

    /** Starts the app with a stored session. */
    signInAs({token}: {token: string}): Promise<void> {
        return this.launch({token});
    }

    /** The switch survives `launch`, so the app can be restarted offline. */
    setOffline(isOffline: boolean): Promise<void> {
        return this.updateSettings({isOffline});
    }

    /** Sets the system's text size, where 1 is 100%. */
    setFontScale(fontScale: number): Promise<void> {
        return this.updateSettings({fontScale});
    }

    denyPermissions(...deniedPermissions: PermissionName[]): Promise<void> {
        return this.updateSettings({deniedPermissions});
    }

    getButton(name: string | RegExp): Locator {
        return this.page.getByRole('button', {name, exact: true});
    }

    getField(name: string): Locator {
        return this.screen.getByRole('textbox', {name, exact: true});
    }

    async selectTab(name: TabName): Promise<void> {
        await this.screen.getByRole('tablist', {name: 'Main'}).getByRole('tab', {name}).click();
    }

    async expectScreen(name: RouteName): Promise<void> {
        await expect(this.screen).toHaveAttribute('data-screen', name);
    }

    /** Presses the control that opens the photo library, and picks `file` there. */
    async pickFile(control: Locator, file: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
        const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), control.click()]);
        await fileChooser.setFiles(file);
    }

    /** The keys of the app's key-value storage and keychain. */
    getStoredKeys(): Promise<string[]> {
        return this.page.evaluate(() => Object.keys(localStorage));
    }

    /** The query cache is saved shortly after a response. Call this before a restart that depends on it. */
    async waitUntilStored(text: string): Promise<void> {
        await this.page.waitForFunction(part => Object.values(localStorage).some(value => value.includes(part)), text);
    }

    /** Every later `launch` starts without the stored query cache. */
    async discardQueryCacheOnLaunch(): Promise<void> {
        await this.page.addInitScript(suffix => {
            Object.keys(localStorage)
                .filter(key => key.endsWith(suffix))
                .forEach(key => localStorage.removeItem(key));
        }, QUERY_CACHE_KEY);
    }

    private async updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
        await this.page.evaluate(settings => window.previewControls!.updateSettings(settings), changes);
    }
}
