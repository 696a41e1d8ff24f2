import {AxeBuilder} from '@axe-core/playwright';
import type {Locator} from '@playwright/test';

import {expect, test} from './support/fixtures';
import type {TestApp} from './support/TestApp';
import type {TestServer} from './support/TestServer';

const EMPTY_POOL_TITLE = "You've judged everything for now";

async function createDishes(server: TestServer, titleByChefName: Record<string, string>) {
    for (const [displayName, title] of Object.entries(titleByChefName)) {
        await server.createDish(await server.createUser({displayName}), {title, story: `How I make ${title}.`});
    }
}

/** Matches the card both blind and revealed. */
function getCard(app: TestApp, title: string): Locator {
    return app.getButton(new RegExp(`^(Vote for ${title}$|${title} by )`));
}

/** Votes, then holds the card, which pauses the reveal for the assertions. */
async function voteAndHold(app: TestApp, card: Locator) {
    await card.click();
    await app.page.mouse.down();
    await expect(app.screen.getByText('Lids off!')).toBeVisible();
}

test.describe('Acceptance check 1: Empty start', () => {
    test('shows "You\'ve judged everything for now" when no dish exists', async ({app, server}) => {
        await app.signInAs(await server.createUser());

        await expect(app.screen.getByText(EMPTY_POOL_TITLE)).toBeVisible();
    });
});

test.describe('Acceptance check 4: Own dishes excluded', () => {
    test('serves no pair to the owner of the only two dishes', async ({app, server}) => {
        const owner = await server.createUser();
        await server.createDish(owner);
        await server.createDish(owner);

        await app.signInAs(owner);

        await expect(app.screen.getByText(EMPTY_POOL_TITLE)).toBeVisible();
        await expect(app.getButton(/^Vote for/)).toHaveCount(0);
    });
});

test.describe('with one pair', () => {
    test.beforeEach(async ({app, server}) => {
        await createDishes(server, {saffron: 'Shakshuka', nonna: 'Lasagna'});
        await app.signInAs(await server.createUser());
        await expect(app.getButton(/^Vote for/)).toHaveCount(2);
    });

    test.describe('Acceptance check 3: Blind vote', () => {
        test('shows no chef name before the tap', async ({app}) => {
            expect(await app.screen.innerHTML()).not.toMatch(/saffron|nonna/);
        });

        test('shows both chef names after the tap', async ({app}) => {
            await voteAndHold(app, getCard(app, 'Shakshuka'));

            await expect(getCard(app, 'Shakshuka').getByText('saffron')).toBeVisible();
            await expect(getCard(app, 'Lasagna').getByText('nonna')).toBeVisible();
        });

        test("changes the winner's rating to 1516", async ({app}) => {
            await voteAndHold(app, getCard(app, 'Shakshuka'));

            await expect(getCard(app, 'Shakshuka')).toContainText('1516 · +16');
        });

        test("changes the loser's rating to 1484", async ({app}) => {
            await voteAndHold(app, getCard(app, 'Shakshuka'));

            await expect(getCard(app, 'Lasagna')).toContainText('1484 · −16');
        });
    });

    test('gives both cards the same size', async ({app}) => {
        const {width, height} = (await getCard(app, 'Shakshuka').boundingBox())!;

        expect(await getCard(app, 'Lasagna').boundingBox()).toMatchObject({width, height});
    });

    test('keeps the card in position during the reveal', async ({app}) => {
        const card = getCard(app, 'Shakshuka');
        const expectedBox = await card.boundingBox();

        await voteAndHold(app, card);

        expect(await card.boundingBox()).toEqual(expectedBox);
    });

    test('has no WCAG violation', async ({app}) => {
        await expect(getCard(app, 'Shakshuka').locator('../..')).toHaveCSS('opacity', '1');

        const {violations} = await new AxeBuilder({page: app.page}).withTags(['wcag2a', 'wcag2aa']).analyze();

        expect(violations).toEqual([]);
    });

    test('does not serve a skipped pair again', async ({app}) => {
        await app.getButton('Skip').click();

        await expect(app.screen.getByText(EMPTY_POOL_TITLE)).toBeVisible();
    });

    test('zooms the full-screen photo with a pinch', async ({app}) => {
        await app.getButton('View Shakshuka in full screen').click();
        await app.expectScreen('Vote/BlindDishViewer');
        const content = app.screen.getByTestId('zoomable-content');
        await content.hover();
        const session = await app.page.context().newCDPSession(app.page);

        for (const distance of [20, 40, 60, 80, 100, 120, 140]) {
            await session.send('Input.dispatchTouchEvent', {
                type: distance === 20 ? 'touchStart' : 'touchMove',
                touchPoints: [-distance, distance].map((offset, id) => ({id, x: 195 + offset, y: 350})),
            });
        }

        await expect.poll(async () => (await content.boundingBox())?.width).toBeGreaterThan(500);
    });
});

test('shows the next pair complete, with no loading indicator, at 300 ms of latency', async ({app, server}) => {
    await createDishes(server, {saffron: 'Shakshuka', nonna: 'Lasagna', socarrat: 'Paella', tahini: 'Hummus'});
    await app.signInAs(await server.createUser());
    await expect(app.getButton(/^Vote for/)).toHaveCount(2);
    const session = await app.page.context().newCDPSession(app.page);
    await session.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 300,
        downloadThroughput: -1,
        uploadThroughput: -1,
    });
    const downloadedUrls: string[] = [];
    app.page.on('requestfinished', request => downloadedUrls.push(request.url()));
    const nextResponse = app.page.waitForResponse(
        response => response.url().includes('/matchups/next') && response.request().method() === 'GET',
    );
    await voteAndHold(app, app.getButton(/^Vote for/).first());
    const {left, right} = (await (await nextResponse).json()).matchup;
    await expect.poll(() => downloadedUrls).toEqual(expect.arrayContaining([left.media.cardUrl, right.media.cardUrl]));

    await app.page.mouse.up();
    const firstFrameAfterReveal = await app.page.waitForFunction(() => {
        const screen = document.querySelector('[data-testid="visible-screen"]')!;
        const images = [...screen.querySelectorAll<HTMLImageElement>('[aria-label^="Vote for"] img')];
        return (
            !screen.textContent.includes('Lids off!') && {
                loadedImageCount: images.filter(image => image.complete && image.naturalWidth > 0).length,
                loadingIndicatorCount: screen.querySelectorAll('[role="progressbar"]').length,
            }
        );
    });

    expect(await firstFrameAfterReveal.jsonValue()).toEqual({loadedImageCount: 2, loadingIndicatorCount: 0});
});
