import {createCompetition, openCompetition, openCompetitionEditor} from '../support/competitions';
import {EMPTY_PAGE} from '../support/responses';
import {test} from '../support/screenshots';
import type {TestApp} from '../support/TestApp';

async function chooseEditorAction(app: TestApp, competitionTitle: string, actionTitle: string): Promise<void> {
    await openCompetitionEditor(app);
    await app.screen.getByText(competitionTitle).click();
    await app.overlay.getByText(actionTitle).click();
}

test.describe('as a cook', () => {
    test.beforeEach(async ({app, server}) => {
        await app.signInAs(await server.createSession('cook@cloche.test'));
    });

    test('competitions', async ({app, screenshots}) => {
        await screenshots.captureStates('competitions', {
            openScreen: () => app.selectTab('Competitions'),
            requestPath: '/competitions',
            emptyResponse: EMPTY_PAGE,
        });
    });

    test('open competition', async ({app, screenshots}) => {
        await screenshots.captureStates('competition', {
            openScreen: () => openCompetition(app, 'Weeknight Heroes'),
            requestPath: /^\/competitions\/[^/]+$/,
        });
    });

    test('rules and entries', async ({app, screenshots}) => {
        await openCompetition(app, 'Pantry Raid', 'Voting');
        await app.getButton('Show the rules').click();
        await screenshots.captureScreen('competition-rules');
        await app.getButton(/, #1, /).scrollIntoViewIfNeeded();
        await screenshots.captureScreen('competition-entries');
    });

    test('closed competition', async ({app, screenshots}) => {
        await openCompetition(app, 'Cook for a Crowd', 'Closed');
        await screenshots.captureScreen('competition-closed');
        await app.getButton(/^Podium, rank 1/).click();
        await screenshots.captureScreen('competition-winning-dish');
    });

    test('enter a dish', async ({app, screenshots}) => {
        await screenshots.captureStates('competition-enter', {
            async openScreen() {
                await openCompetition(app, 'Market Haul');
                await app.getButton('Enter a dish').click();
            },
            requestPath: /\/candidates$/,
            emptyResponse: EMPTY_PAGE,
        });
    });

    test('entering and withdrawing', async ({app, screenshots}) => {
        await openCompetition(app, 'Market Haul');
        await app.getButton('Enter a dish').click();
        await app.getButton('Post a new dish').click();
        await app.screen.getByRole('checkbox', {name: 'Enter Market Haul'}).scrollIntoViewIfNeeded();
        await screenshots.captureScreen('competition-checkboxes');
        await app.launch();
        await openCompetition(app, 'Weeknight Heroes');
        await app.screen.getByText(/^Your entry/).click();
        await app.getButton(/^Withdraw from/).scrollIntoViewIfNeeded();
        await screenshots.captureScreen('competition-withdraw');
    });

    test('longest texts', async ({app, server, screenshots}) => {
        const title = 'The Grand Midwinter Championship of Slowly Braised Leftovers';
        const regionIds = ['US.OR', 'US.VT', 'US.WA'];
        await createCompetition(server, {
            title,
            prizeText: 'A very large copper pot. '.repeat(5).slice(0, 120),
            scope: 'regional',
            regionIds,
        });
        await app.selectTab('Competitions');
        await app.screen.getByText(title).scrollIntoViewIfNeeded();
        await screenshots.captureScreen('competitions-longest');
        await app.screen.getByText(title).click();
        await screenshots.captureScreen('competition-longest');
    });
});

test.describe('as an admin', () => {
    test.beforeEach(async ({app, server}) => {
        await app.signInAs(await server.createSession('admin@cloche.test'));
    });

    test('editor list', async ({app, screenshots}) => {
        await screenshots.captureStates('competition-editor-list', {
            openScreen: () => openCompetitionEditor(app),
            requestPath: '/competitions',
            emptyResponse: EMPTY_PAGE,
        });
    });

    test('editor form', async ({app, screenshots}) => {
        await chooseEditorAction(app, 'Coast to Coast', 'Edit');
        await screenshots.captureScreen('competition-editor');
        await app.screen.getByText(/^Entries close 48 hours/).scrollIntoViewIfNeeded();
        await screenshots.captureScreen('competition-editor-dates');
    });

    test('editor regions', async ({app, screenshots}) => {
        await screenshots.captureStates('competition-editor-regions', {
            async openScreen() {
                await chooseEditorAction(app, 'Coast to Coast', 'Edit');
                await app.screen.getByText('Oregon, Vermont').click();
                await app.screen.getByRole('searchbox').fill('new');
            },
            requestPath: '/admin/regions',
            emptyResponse: {regions: []},
        });
    });

    test('editor entries', async ({app, screenshots}) => {
        await screenshots.captureStates('competition-editor-entries', {
            openScreen: () => chooseEditorAction(app, 'Pantry Raid', 'Manage entries'),
            requestPath: /^\/admin\/competitions\/.+\/entries$/,
            emptyResponse: EMPTY_PAGE,
        });
    });

    test('disqualification', async ({app, screenshots}) => {
        await chooseEditorAction(app, 'Pantry Raid', 'Manage entries');
        await app
            .getButton(/^Disqualify /)
            .first()
            .click();
        await screenshots.captureScreen('competition-editor-disqualify');
    });
});
