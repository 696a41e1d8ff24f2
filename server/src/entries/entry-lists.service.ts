import {Injectable} from '@nestjs/common';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {createNotFoundException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {createPage, type NewestFirstQuery, type Page} from '../common/pagination.js';
import {addMilliseconds, DAY_MS} from '../common/time.js';
import {getCompetitionState} from '../competitions/competition-state.js';
import {DishesService} from '../dishes/dishes.service.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {UsersService} from '../users/users.service.js';
import {type EligibilityContext, findRefusal} from './eligibility.js';
import {EntriesRepository} from './entries.repository.js';
import type {
    AdminEntryPageQuery,
    DishEntries,
    EntryCandidate,
    EntryPageQuery,
    EntryResponse,
    EntryWithCompetition,
} from './entries.schemas.js';
import {AWARD_COUNT} from './entries.sql.js';
import {EntryListsRepository, type EntryRow, type EntryWithCompetitionRow} from './entry-lists.repository.js';
import {EntryRanksRepository} from './entry-ranks.repository.js';

/** How long My entries keeps a closed competition, and a dish shows why a competition refused it. */
const RECENT_PERIOD_MS = 7 * DAY_MS;

type Ranks = Map<string, number>;

@Injectable()
export class EntryListsService {
    constructor(
        private readonly clock: Clock,
        private readonly presenter: SummaryPresenter,
        private readonly dishesService: DishesService,
        private readonly usersService: UsersService,
        private readonly entriesRepository: EntriesRepository,
        private readonly entryListsRepository: EntryListsRepository,
        private readonly entryRanksRepository: EntryRanksRepository,
    ) {}

    async listEntries(viewerId: string, competitionId: string, query: EntryPageQuery): Promise<Page<EntryResponse>> {
        await this.getEligibilityContext(competitionId, viewerId);
        const rows = await this.entryListsRepository.findVisibleEntries(competitionId, viewerId, query);
        return this.toEntryPage(rows, query.limit);
    }

    async listEntriesForAdmin(competitionId: string, query: AdminEntryPageQuery): Promise<Page<EntryResponse>> {
        return this.toEntryPage(await this.entryListsRepository.findEntriesForAdmin(competitionId, query), query.limit);
    }

    async listPodium(viewerId: string, competitionId: string): Promise<EntryResponse[]> {
        const rows = await this.entryListsRepository.findPodium(competitionId, viewerId);
        const ranks = await this.findRanks(rows);
        return rows.map(row => this.toEntry(row, ranks));
    }

    async findOwnEntry(ownerId: string, competitionId: string): Promise<EntryResponse | null> {
        const row = await this.entryListsRepository.findOwnEntry(competitionId, ownerId);
        return row ? this.toEntry(row, await this.findRanks([row])) : null;
    }

    async getEntry(entryId: string): Promise<EntryWithCompetition> {
        const row = await this.entryListsRepository.getEntry(entryId);
        return this.toEntryWithCompetition(row, await this.findRanks([row]));
    }

    async listRecentEntries(ownerId: string, query: NewestFirstQuery): Promise<Page<EntryWithCompetition>> {
        const rows = await this.entryListsRepository.findRecentEntries(ownerId, this.getRecentPeriodStart(), query);
        return this.toEntryWithCompetitionPage(rows, query.limit);
    }

    async listAwards(viewerId: string, ownerId: string, query: NewestFirstQuery): Promise<Page<EntryWithCompetition>> {
        await this.usersService.assertUserVisible(ownerId, viewerId);
        const rows = await this.entryListsRepository.findAwards(ownerId, viewerId, this.clock.getNow(), query);
        return this.toEntryWithCompetitionPage(rows, query.limit);
    }

    async listEntriesOfDish(viewer: AuthenticatedUser, dishId: string): Promise<DishEntries> {
        await this.dishesService.getVisibleDish(viewer, dishId);
        const rows = await this.entryListsRepository.findEntriesOfDish(dishId, viewer.id);
        const ranks = await this.findRanks(rows);
        return {
            entries: rows.map(row => this.toEntryWithCompetition(row, ranks)),
            refusals: await this.entryListsRepository.findRefusals(dishId, viewer.id, this.getRecentPeriodStart()),
        };
    }

    async listCandidates(
        ownerId: string,
        competitionId: string,
        query: NewestFirstQuery,
    ): Promise<Page<EntryCandidate>> {
        const context = await this.getEligibilityContext(competitionId, ownerId);
        const now = this.clock.getNow();
        return createPage(
            await this.entryListsRepository.findCandidates(ownerId, query),
            query.limit,
            ({dish, createdAt}) => [createdAt, dish.id],
            ({dish, createdAt}) => ({
                dish: this.presenter.toDishSummary(dish),
                refusalCode: findRefusal(context, now, {...dish, createdAt}),
            }),
        );
    }

    private async getEligibilityContext(competitionId: string, userId: string): Promise<EligibilityContext> {
        const context = await this.entriesRepository.findEligibilityContext(competitionId, userId);
        if (!context) {
            throw createNotFoundException('competition', competitionId, 'competition_unavailable');
        }
        return context;
    }

    private getRecentPeriodStart(): Date {
        return addMilliseconds(this.clock.getNow(), -RECENT_PERIOD_MS);
    }

    private findRanks(rows: EntryRow[]): Promise<Ranks> {
        return this.entryRanksRepository.findRanks(rows.map(({id}) => id));
    }

    private async toEntryPage(rows: EntryRow[], limit: number): Promise<Page<EntryResponse>> {
        const ranks = await this.findRanks(rows);
        return createPage(
            rows,
            limit,
            row => [row.rating, row.wins, row.losses, row.createdAt, row.id],
            row => this.toEntry(row, ranks),
        );
    }

    private async toEntryWithCompetitionPage(
        rows: EntryWithCompetitionRow[],
        limit: number,
    ): Promise<Page<EntryWithCompetition>> {
        const ranks = await this.findRanks(rows);
        return createPage(
            rows,
            limit,
            row => [row.createdAt, row.id],
            row => this.toEntryWithCompetition(row, ranks),
        );
    }

    private toEntry(row: EntryRow, ranks: Ranks): EntryResponse {
        const rank = ranks.get(row.id) ?? null;
        const isClosed = getCompetitionState(row, this.clock.getNow()) === 'closed';
        return {
            ...row,
            rank,
            awardRank: isClosed && row.wins > 0 && rank !== null && rank <= AWARD_COUNT ? rank : null,
            dish: row.dish && this.presenter.toDishSummary(row.dish),
            owner: this.presenter.toUserSummary(row.owner),
        };
    }

    private toEntryWithCompetition(row: EntryWithCompetitionRow, ranks: Ranks): EntryWithCompetition {
        const state = getCompetitionState(row, this.clock.getNow());
        return {...this.toEntry(row, ranks), competition: {...row.competition, state}};
    }
}
