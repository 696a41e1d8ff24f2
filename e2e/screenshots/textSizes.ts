import {MAX_TEXT_LENGTHS} from '../../src/entities/CompetitionForm';
import {MAX_STORY_LENGTH, MAX_TITLE_LENGTH} from '../../src/entities/DishText';
import {MAX_SUSPENSION_REASON_LENGTH} from '../../src/entities/Moderation';
import {MAX_BIO_LENGTH, MAX_DISPLAY_NAME_LENGTH} from '../../src/entities/ProfileForm';
import {openSampleScreen, SAMPLE_SCREENS} from '../support/sampleScreens';
import {test} from '../support/screenshots';

function createText(length: number): string {
    return ''.padEnd(length, 'Slow-Roasted Pomegranate Lamb Shoulder with Saffron Couscous ');
}

const LONGEST_VALUE_BY_KEY: Record<string, string | number> = {
    displayName: 'W'.repeat(MAX_DISPLAY_NAME_LENGTH),
    title: createText(MAX_TITLE_LENGTH),
    story: createText(MAX_STORY_LENGTH),
    bio: createText(MAX_BIO_LENGTH),
    theme: createText(MAX_TEXT_LENGTHS.theme),
    prizeText: createText(MAX_TEXT_LENGTHS.prizeText),
    suspensionReason: createText(MAX_SUSPENSION_REASON_LENGTH),
    wins: 468_024,
    losses: 246_802,
    movement: 135_790,
    count: 468_024,
    entryCount: 468_024,
    worldwideRank: 468_024,
    regionalRank: 246_802,
};

function replaceWithLongestValue(key: string, value: unknown): unknown {
    if (key === 'rank' && typeof value === 'number' && value > 3) {
        return 468_000 + value;
    }
    return value === 'Oregon' ? 'Newfoundland and Labrador' : (LONGEST_VALUE_BY_KEY[key] ?? value);
}

for (const [name, screen] of Object.entries(SAMPLE_SCREENS)) {
    const fileName = name.toLowerCase().replace(/\W/g, '-');

    test(`${name} at 200% text size`, async ({app, screenshots}) => {
        await openSampleScreen(app, screen);
        await app.setFontScale(2);
        await screenshots.captureLayout(`large-text-${fileName}`);
    });

    test(`${name} with the longest texts`, async ({app, screenshots}) => {
        await openSampleScreen(app, screen, replaceWithLongestValue);
        await screenshots.captureLayout(`longest-text-${fileName}`);
    });
}
