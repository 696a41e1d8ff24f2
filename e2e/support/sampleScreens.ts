import {expect, type Locator} from '@playwright/test';

import {createTestToken, createTestUser} from '../../__tests__/support/factories';
import {chef, region, SAMPLE_RESPONSES} from '../../__tests__/support/sampleResponses';
import {SCREEN_CASES} from '../../__tests__/support/screenCases';
import type {RouteName} from '../../src/navigation/routes';
import type {TabName} from '../../src/navigation/tabs';
import {generatePhoto} from './posting';
import type {TestApp} from './TestApp';

interface SampleScreen {
    routeName: RouteName;
    /** Replaces some of `SAMPLE_RESPONSES`. */
    responses?: Record<string, unknown>;
    /** Leads from the route's first state to another one. */
    changeState?(app: TestApp): Promise<void>;
}

/** Rewrites one value of a response or of a route's parameters, as the replacer of `JSON.stringify` does. */
type ValueReplacer = (key: string, value: unknown) => unknown;

const TAB_NAMES: TabName[] = ['Vote', 'Rankings', 'Competitions', 'Discover', 'Profile'];

function pressButton(app: TestApp, name: string | RegExp): Promise<void> {
    return app.getButton(name).first().click();
}

/** Every route, followed by the overlays and by the states that have controls or a layout of their own. */
export const SAMPLE_SCREENS: Record<string, SampleScreen> = {
    ...Object.fromEntries(Object.keys(SCREEN_CASES).map(routeName => [routeName, {routeName}])),
    'Action sheet': {routeName: 'Profile/PublicProfile', changeState: app => pressButton(app, /^More/)},
    Confirmation: {routeName: 'Settings/BlockedUsers', changeState: app => pressButton(app, /^Unblock/)},
    'Camera review': {routeName: 'Dishes/Camera', changeState: app => pressButton(app, 'Take photo')},
    'Invalid form': {routeName: 'Dishes/PostDish', changeState: app => pressButton(app, 'Post')},
    'Offline vote': {routeName: 'Vote/Vote', changeState: app => app.setOffline(true)},
    'Nearby matchups': {
        routeName: 'Rankings/Rankings',
        changeState: app => app.screen.getByRole('radio', {name: 'Nearby matchups'}).click(),
    },
    'Season rankings': {
        routeName: 'Rankings/Rankings',
        changeState: app => app.screen.getByRole('tab', {name: 'Season'}).click(),
    },
    'Resolved reports': {
        routeName: 'Moderation/ModerationQueue',
        changeState: app => app.screen.getByRole('tab', {name: 'Resolved'}).click(),
    },
    'Chef results': {
        routeName: 'Discover/Discover',
        responses: {
            'GET /discover/search': {
                items: [
                    {chef, chefRating: 1580, regionName: region.name, isFollowing: false, dish: null, withinKm: null},
                ],
                nextCursor: null,
            },
        },
        async changeState(app) {
            await app.screen.getByRole('searchbox').fill('saf');
            await app.screen.getByRole('tab', {name: 'Chefs'}).waitFor();
        },
    },
    'Draft list': {
        routeName: 'Dishes/Drafts',
        async changeState(app) {
            await pressButton(app, 'Post a dish');
            await app.getField('Title').fill('Hand-Pulled Noodles');
            await pressButton(app, 'Close');
            await app.expectScreen('Dishes/Drafts');
        },
    },
    'Suspended member': {
        routeName: 'Dishes/PostDish',
        responses: {'GET /me': createTestUser({status: 'suspended', suspensionReason: 'Repeated spam.'})},
    },
    Reveal: {
        routeName: 'Vote/Vote',
        async changeState(app) {
            // The reveal lasts as long as the app is in the background.
            await app.page.evaluate(() => {
                Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
                document.dispatchEvent(new Event('visibilitychange'));
            });
            await pressButton(app, /^Vote for/);
            await app.screen.getByText('Lids off!').waitFor();
        },
    },
};

let photo: Buffer | undefined;

async function routeSampleResponses(
    {page}: TestApp,
    responses: Record<string, unknown>,
    replaceValue?: ValueReplacer,
): Promise<void> {
    photo ??= generatePhoto().buffer;
    await page.route('https://media.example.com/**', route => route.fulfill({body: photo}));
    await page.routeWebSocket(/\/ws/, () => undefined);
    await page.route(`http://127.0.0.1:${process.env.PORT}/**`, route => {
        const request = route.request();
        const response = responses[`${request.method()} ${new URL(request.url()).pathname}`];
        return response === undefined
            ? route.abort()
            : route.fulfill({contentType: 'application/json', body: JSON.stringify(response, replaceValue)});
    });
}

async function openRoute(app: TestApp, name: RouteName, replaceValue?: ValueReplacer): Promise<void> {
    const tabName = TAB_NAMES.find(candidate => name === `${candidate}/${candidate}`);
    if (tabName) {
        return app.selectTab(tabName);
    }
    const params = JSON.parse(JSON.stringify(SCREEN_CASES[name].params ?? {}, replaceValue));
    await app.page.evaluate(
        async component => {
            // Functions cannot be serialized, so the callback parameters are added in the page.
            Object.assign(component.passProps.params, {onChange() {}, onFinish() {}, onSelect() {}});
            await window.previewControls!.platform.navigator.push('tab.Vote', {component});
        },
        {name, passProps: {params}, options: {bottomTabs: {visible: false}}},
    );
}

/** Shows a screen with the sample responses in place of the server, and resolves to its topmost layer. */
export async function openSampleScreen(
    app: TestApp,
    {routeName, responses, changeState}: SampleScreen,
    replaceValue?: ValueReplacer,
): Promise<Locator> {
    await routeSampleResponses(app, {...SAMPLE_RESPONSES, ...responses}, replaceValue);
    await app.signInAs({token: createTestToken()});
    await openRoute(app, routeName, replaceValue);
    await app.expectScreen(routeName);
    await expect(app.screen.getByLabel('Loading', {exact: true})).toHaveCount(0);
    await changeState?.(app);
    await expect(app.screen.getByLabel('Loading', {exact: true})).toHaveCount(0);
    await expect(app.getButton('Retry')).toHaveCount(0);
    return app.screen.or(app.overlay.getByRole('dialog')).last();
}
