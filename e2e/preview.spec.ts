import {expect, test} from './support/fixtures';

test.use({viewport: {width: 1280, height: 900}});

test.describe('Preview side panel', () => {
    test.beforeEach(async ({page}) => {
        await page.goto(`http://127.0.0.1:${process.env.PREVIEW_PORT}`);
        await page.frameLocator('iframe').getByLabel('Email address').waitFor();
    });

    test('signs in with a test login', async ({page}) => {
        await page.getByRole('button', {name: 'New member'}).click();

        await expect(page.frameLocator('iframe').getByText('Set up your profile')).toBeVisible();
    });

    test('shows the latest emailed code', async ({page, server}) => {
        const phone = page.frameLocator('iframe');
        await phone.getByLabel('Email address').fill('ada@example.com');

        await phone.getByRole('button', {name: 'Email me a code'}).click();

        await phone.getByText('Check your email').waitFor();
        await expect(page.getByRole('status')).toHaveText(await server.getLatestCode('ada@example.com'));
    });

    test('scales the text of the app', async ({page}) => {
        await page.getByLabel('Text size').selectOption('200%');

        await expect(page.frameLocator('iframe').getByText('Email me a code')).toHaveCSS('font-size', '30px');
    });

    test('takes the app offline', async ({page}) => {
        await page.getByLabel('Offline').check();

        await expect(page.frameLocator('iframe').getByText('Offline')).toBeVisible();
    });
});
