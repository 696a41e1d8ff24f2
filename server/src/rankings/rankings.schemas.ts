import {z} from 'zod';
import {createPageQuerySchema, createPageSchema} from '../common/pagination.js';
import {idSchema, instantOutputSchema, ratingOutputSchema} from '../common/schemas.js';
import {SUBJECT_TYPES} from '../common/subject-types.js';
import {regionSchema} from '../locations/locations.schemas.js';
import {dishSummarySchema, userSummarySchema} from '../summaries/summaries.schemas.js';
import {LEAGUE_TYPES} from './league.js';

const leagueTypeSchema = z.enum(LEAGUE_TYPES).meta({id: 'LeagueType'});

const rankShape = {
    rank: z.int(),
    movement: z.int().nullable().describe('Ranks gained since the latest snapshot. Null if new or final'),
    isFinal: z.boolean().describe('The rank is from the frozen standings of a season'),
};

export const rankingsQuerySchema = createPageQuerySchema(z.tuple([z.number(), idSchema])).extend({
    league: z.enum(LEAGUE_TYPES).default('worldwide'),
    subject: z.enum(SUBJECT_TYPES).default('dish'),
    seasonId: idSchema.optional().describe('For league `season`. The default is the current season'),
});
export type RankingsQuery = z.output<typeof rankingsQuerySchema>;

const standingSchema = z
    .object({
        ...rankShape,
        rating: ratingOutputSchema,
        isProvisional: z.boolean().describe('The dish has fewer than 5 decided matchups'),
        chef: userSummarySchema,
        dish: dishSummarySchema.nullable().describe('Null for subject `chef`'),
    })
    .meta({id: 'Standing'});
export type Standing = z.input<typeof standingSchema>;

export const rankingsPageSchema = createPageSchema(standingSchema)
    .extend({
        ownStanding: standingSchema.nullable().describe('The viewer or their best dish. Only on the first page'),
    })
    .meta({id: 'RankingsPage'});
export type RankingsPage = z.input<typeof rankingsPageSchema>;

const seasonSchema = z
    .object({
        id: z.string(),
        name: z.string(),
        startsAt: instantOutputSchema,
        endsAt: instantOutputSchema.describe('Exclusive'),
        isFinal: z.boolean(),
    })
    .meta({id: 'Season'});

const regionalLeagueSchema = z
    .object({
        region: regionSchema,
        memberCount: z.int().describe('Active members, counted up to `minMembers`'),
        minMembers: z.int(),
        isActive: z.boolean(),
    })
    .meta({id: 'RegionalLeague'});
export type RegionalLeague = z.input<typeof regionalLeagueSchema>;

export const leaguesSchema = z
    .object({
        regional: regionalLeagueSchema.nullable().describe('Null without a saved location'),
        currentSeason: seasonSchema,
        pastSeasons: z.array(seasonSchema).describe('Newest first'),
    })
    .meta({id: 'Leagues'});
export type Leagues = z.input<typeof leaguesSchema>;

const rankHistoryPointSchema = z
    .object({weekOf: instantOutputSchema, rank: z.int().nullable().describe('Null if not ranked in that snapshot')})
    .meta({id: 'RankHistoryPoint'});
export type RankHistoryPoint = z.input<typeof rankHistoryPointSchema>;

const leagueRankSchema = z
    .object({
        ...rankShape,
        league: leagueTypeSchema,
        name: z.string(),
        history: z.array(rankHistoryPointSchema).describe('The last 8 Mondays, oldest first. Empty if final'),
    })
    .meta({id: 'LeagueRank'});
export type LeagueRank = z.input<typeof leagueRankSchema>;

export const dishRankingsSchema = z
    .object({leagues: z.array(leagueRankSchema), isProvisional: z.boolean()})
    .meta({id: 'DishRankings'});
export type DishRankings = z.input<typeof dishRankingsSchema>;
