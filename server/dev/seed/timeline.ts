import {
    type Schedule,
    scheduleAtEnd,
    scheduleDaily,
    scheduleDaysAgo,
    scheduleMondays,
    TIMELINE_DAY_COUNT,
} from './schedules.js';
import type {SeedContext} from './seed-context.js';
import {addBookmarkedRecipes, addReactions} from './steps/add-feedback.js';
import {fileOpenReports, resolveEarlierReports} from './steps/file-reports.js';
import {postDueDishes} from './steps/post-due-dishes.js';
import {castDailyVotes} from './steps/cast-votes.js';
import {createUsers} from './steps/create-users.js';
import {followChefs} from './steps/follow-chefs.js';
import {createCompetitions, runCompetitionDay} from './steps/run-competitions.js';
import {finalizeSeasons, takeSnapshot} from './steps/run-ranking-jobs.js';
import {markNotificationsRead, MESSAGE_STEPS} from './steps/send-messages.js';

interface SeedStep {
    schedule: Schedule;
    run: (context: SeedContext) => Promise<void>;
}

/**
 * The past eight weeks of the community. To add sample data, write a step in steps/ and list it here with a schedule:
 * `scheduleMondays()`, `scheduleDaysAgo(n)`, `scheduleDaily(n)` or `scheduleAtEnd()`.
 * Steps run in order of time, and those at the same time in the order of this list.
 */
export const TIMELINE: SeedStep[] = [
    {schedule: scheduleDaysAgo(TIMELINE_DAY_COUNT + 1), run: createUsers},
    {schedule: scheduleDaysAgo(TIMELINE_DAY_COUNT), run: postDueDishes},
    {schedule: scheduleDaily(3), run: castDailyVotes},
    {schedule: scheduleDaily(2), run: postDueDishes},
    {schedule: scheduleDaysAgo(TIMELINE_DAY_COUNT), run: createCompetitions},
    {schedule: scheduleDaily(1), run: runCompetitionDay},
    {schedule: scheduleDaily(1), run: followChefs},
    {schedule: scheduleDaily(0), run: finalizeSeasons},
    {schedule: scheduleMondays(), run: takeSnapshot},
    ...MESSAGE_STEPS,
    {schedule: scheduleDaysAgo(4), run: addBookmarkedRecipes},
    {schedule: scheduleDaysAgo(3), run: markNotificationsRead},
    {schedule: scheduleDaysAgo(3), run: resolveEarlierReports},
    {schedule: endsAt => [endsAt.minus({minutes: 90})], run: fileOpenReports},
    // Ranks have moved since the latest snapshot, even on a Monday.
    {schedule: scheduleAtEnd(), run: castDailyVotes},
    {schedule: scheduleAtEnd(), run: addReactions},
];
