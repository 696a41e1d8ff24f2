import {sumBy} from 'es-toolkit';
import {DateTime} from 'luxon';
import {Clock} from '../../../src/common/clock.js';
import type {MediaType} from '../../../src/media/media.entity.js';
import {assertVideoToolsInstalled} from '../../../src/media/processing/run-media-tool.js';
import {postDish} from '../../post-dish.js';
import {TIMELINE_DAY_COUNT} from '../schedules.js';
import {getSeededUser, type SeedContext, type SeededDish, type SeededUser, TEST_COOK_EMAIL} from '../seed-context.js';

/**
 * Each share of the catalog is posted evenly over the last `dayCount` days, and the rest on the first day. The last
 * days need the most dishes, because only a dish posted after a competition opens can enter it.
 */
const POSTING_PERIODS = [
    {share: 0.58, dayCount: TIMELINE_DAY_COUNT},
    {share: 0.25, dayCount: 6},
];
const TEST_COOK_DISH_COUNT = 6;

function selectOwner(context: SeedContext, catalogIndex: number): SeededUser {
    const {catalog, users} = context;
    // Counted from the end, so that the test cook's newest dish can enter any open competition.
    if ((catalog.length - 1 - catalogIndex) % Math.ceil(catalog.length / TEST_COOK_DISH_COUNT) === 0) {
        return getSeededUser(context, TEST_COOK_EMAIL);
    }
    const otherUsers = users.filter(user => user.email !== TEST_COOK_EMAIL);
    // A stride, so that both regions have dishes from the first day.
    return otherUsers[(catalogIndex * 7) % otherUsers.length]!;
}

/** The first dish is a video, unless ffmpeg is missing. */
async function selectMediaType(catalogIndex: number): Promise<MediaType> {
    if (catalogIndex > 0) {
        return 'photo';
    }
    return assertVideoToolsInstalled().then(
        () => 'video',
        () => 'photo',
    );
}

export async function postDueDishes(context: SeedContext): Promise<void> {
    const {app, catalog, dishes, endsAt, random} = context;
    const postedAt = app.get(Clock).getNow();
    const remainingDayCount = Math.round(endsAt.diff(DateTime.fromJSDate(postedAt)).as('days'));
    const remainingShare = sumBy(
        POSTING_PERIODS,
        ({share, dayCount}) => share * Math.min(remainingDayCount / dayCount, 1),
    );
    const dueCount = Math.floor(catalog.length * (1 - remainingShare));

    const newDishes = await Promise.all(
        catalog.slice(dishes.length, dueCount).map(async (dish, index): Promise<SeededDish> => {
            const owner = selectOwner(context, dishes.length + index);
            const quality = random.nextNumber(owner.email === TEST_COOK_EMAIL ? 1500 : 1200, 1800);
            const {id} = await postDish(app, owner, dish, await selectMediaType(dishes.length + index));
            return {id, owner, title: dish.title, tags: dish.tags, postedAt, quality};
        }),
    );
    dishes.push(...newDishes);
}
