import AxeBuilder from '@axe-core/playwright';
import type {Locator, Page} from '@playwright/test';

import {sizes} from '../src/styles/metrics';
import {expect, test} from './support/fixtures';
import {openSampleScreen, SAMPLE_SCREENS} from './support/sampleScreens';

const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox'];
/** react-native-web gives every pressable view a `tabindex`, with or without a role. A switch's target is its row. */
const CONTROL_SELECTOR = ':is([tabindex], button, input, textarea):not([aria-hidden=true], [role=switch])';

test.use({viewport: {width: 320, height: 1200}, contextOptions: {reducedMotion: 'reduce'}});

/** The rules of axe include an accessible name for every control, and no control inside another. */
async function findAxeViolations(page: Page, colorScheme: 'light' | 'dark'): Promise<string[]> {
    await page.emulateMedia({colorScheme});
    await page.evaluate(() => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    const builder = new AxeBuilder({page})
        .setLegacyMode()
        .exclude('[inert]')
        .options({resultTypes: ['violations']});
    // The schemes differ only in color. A phone scrolls without keyboard focus.
    const {violations} = await (
        colorScheme === 'dark'
            ? builder.withRules('color-contrast')
            : builder.disableRules('scrollable-region-focusable')
    ).analyze();
    return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(({html}) => `${id} in the ${colorScheme} scheme: ${html}`));
}

function findControlViolations(layer: Locator): Promise<string[]> {
    return layer.locator(CONTROL_SELECTOR).evaluateAll(
        (controls, {roles, minSize}) =>
            controls.flatMap(control => {
                const {width, height} = control.getBoundingClientRect();
                const name = control.ariaLabel ?? control.textContent;
                const hasRole = control.matches('button, input, textarea') || roles.includes(control.role ?? '');
                return [
                    ...(hasRole ? [] : [`"${name}" has no role`]),
                    ...(Math.min(width, height) >= minSize ? [] : [`"${name}" measures ${width} × ${height}`]),
                ];
            }),
        {roles: CONTROL_ROLES, minSize: sizes.touchTarget},
    );
}

for (const [name, screen] of Object.entries(SAMPLE_SCREENS)) {
    test(`${name} has no accessibility violation`, async ({app, page}) => {
        const layer = await openSampleScreen(app, screen);

        const violations = [
            ...(await findAxeViolations(page, 'light')),
            ...(await findAxeViolations(page, 'dark')),
            ...(await findControlViolations(layer)),
        ];

        expect(violations).toEqual([]);
    });
}
