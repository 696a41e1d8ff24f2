import {defineConfig} from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig(testConfig, {
    testDir: 'screenshots',
    testMatch: '*.ts',
    timeout: 180_000,
    metadata: {isSeeded: true},
    use: {deviceScaleFactor: 2, contextOptions: {reducedMotion: 'reduce'}},
});
