import {defineConfig} from '@playwright/test';

import {findChromium} from './support/findChromium';

export default defineConfig({
    testMatch: '*.spec.ts',
    outputDir: '../test-results',
    retries: 0,
    forbidOnly: Boolean(process.env.CI),
    timeout: 60_000,
    expect: {timeout: 10_000},
    reporter: 'list',
    use: {
        viewport: {width: 390, height: 844},
        locale: 'en-US',
        timezoneId: 'UTC',
        actionTimeout: 10_000,
        screenshot: 'only-on-failure',
        launchOptions: {executablePath: findChromium()},
    },
});
