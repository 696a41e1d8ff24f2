import type {Locator, Page, Request, Route} from '@playwright/test';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {test as baseTest, expect} from './fixtures';
import type {TestApp} from './TestApp';

interface ScreenStates {
    /** Navigates from a freshly launched app to the screen, without waiting for the screen's data. */
    openScreen(): Promise<void>;
    /** The path of the request that the screen depends on, without its query string. */
    requestPath: string | RegExp;
    /** The response that makes the screen empty. Omit it if the screen has no empty state. */
    emptyResponse?: object;
    /** The element to scroll to at each size. */
    scrollTarget?: Locator;
}

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const VIEWPORTS = [
    {width: 320, height: 568},
    {width: 390, height: 844},
];
/** Shows what a small phone reaches by scrolling. */
const TALL_VIEWPORT = {width: 320, height: 1800};
const COLOR_SCHEMES = ['dark', 'light'] as const;
const ERROR_RESPONSE = {statusCode: 500, code: 'internal_error', message: 'simulated failure'};

/** A spinner or video never stops changing, so the number of attempts is bounded. */
const MAX_FRAME_COUNT = 4;

class ScreenshotRecorder {
    private readonly page: Page;
    private readonly pendingRequests = new Set<Request>();

    constructor(private readonly app: TestApp) {
        this.page = app.page;
        this.page.on('request', request => {
            if (request.isNavigationRequest()) {
                this.pendingRequests.clear();
            } else if (['fetch', 'image'].includes(request.resourceType())) {
                this.pendingRequests.add(request);
            }
        });
        this.page.on('requestfinished', request => this.pendingRequests.delete(request));
        this.page.on('requestfailed', request => this.pendingRequests.delete(request));
    }

    /** Writes the current screen to `<name>-<color scheme>-<width>.png`, in both schemes and both sizes. */
    async captureScreen(name: string, scrollTarget?: Locator): Promise<void> {
        await mkdir(OUTPUT_DIRECTORY, {recursive: true});
        await this.page.mouse.move(0, 0);
        for (const viewport of VIEWPORTS) {
            await this.page.setViewportSize(viewport);
            for (const colorScheme of COLOR_SCHEMES) {
                await this.page.emulateMedia({colorScheme});
                const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
                await writeFile(path.join(OUTPUT_DIRECTORY, fileName), await this.captureStableFrame(scrollTarget));
            }
        }
    }

    /** Writes the current screen to `<name>-<width>x<height>.png`, in the light scheme only, and also in full length. */
    async captureLayout(name: string): Promise<void> {
        await mkdir(OUTPUT_DIRECTORY, {recursive: true});
        for (const viewport of [...VIEWPORTS, TALL_VIEWPORT]) {
            await this.page.setViewportSize(viewport);
            const fileName = `${name}-${viewport.width}x${viewport.height}.png`;
            await writeFile(path.join(OUTPUT_DIRECTORY, fileName), await this.captureStableFrame());
        }
    }

    /** Captures the content, offline, loading, error and empty states. Sign in first. */
    async captureStates(
        name: string,
        {openScreen, requestPath, emptyResponse, scrollTarget}: ScreenStates,
    ): Promise<void> {
        await openScreen();
        await this.captureScreen(`${name}-content`, scrollTarget);
        await this.app.setOffline(true);
        await this.captureScreen(`${name}-offline`, scrollTarget);
        await this.app.setOffline(false);

        await this.app.discardQueryCacheOnLaunch();

        const handlers: Record<string, (route: Route) => unknown> = {
            loading: route => this.pendingRequests.delete(route.request()),
            error: route => route.fulfill({status: ERROR_RESPONSE.statusCode, json: ERROR_RESPONSE}),
            ...(emptyResponse && {empty: route => route.fulfill({json: emptyResponse})}),
        };
        const matchesRequest = ({pathname}: URL): boolean =>
            typeof requestPath === 'string' ? pathname === requestPath : requestPath.test(pathname);

        for (const [state, handler] of Object.entries(handlers)) {
            await this.page.route(matchesRequest, handler);
            await this.app.launch();
            await openScreen();
            await this.captureScreen(`${name}-${state}`, scrollTarget);
            await this.page.unroute(matchesRequest);
        }
    }

    private async captureStableFrame(scrollTarget?: Locator): Promise<Buffer> {
        let previousFrame: Buffer = Buffer.alloc(0);
        for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount++) {
            await expect.poll(() => this.pendingRequests.size).toBe(0);
            await scrollTarget?.evaluate(element => element.scrollIntoView({block: 'center'}));
            const frame = await this.page.screenshot({animations: 'disabled'});
            if (frame.equals(previousFrame) && this.pendingRequests.size === 0) {
                break;
            }
            previousFrame = frame;
        }
        return previousFrame;
    }
}

export const test = baseTest.extend<{screenshots: ScreenshotRecorder}>({
    screenshots: ({app}, use) => use(new ScreenshotRecorder(app)),
});
