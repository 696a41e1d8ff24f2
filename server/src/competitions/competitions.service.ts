import {Injectable} from '@nestjs/common';
import {createNotFoundException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {createPage, type Page} from '../common/pagination.js';
import {findRefusal} from '../entries/eligibility.js';
import {EntryListsService} from '../entries/entry-lists.service.js';
import {SummaryPresenter} from '../summaries/summary-presenter.js';
import {getCompetitionState, getEntriesCloseAt} from './competition-state.js';
import {type CompetitionRow, CompetitionsRepository} from './competitions.repository.js';
import type {CompetitionDetail, CompetitionPageQuery, CompetitionResponse} from './competitions.schemas.js';

@Injectable()
export class CompetitionsService {
    constructor(
        private readonly clock: Clock,
        private readonly presenter: SummaryPresenter,
        private readonly competitionsRepository: CompetitionsRepository,
        private readonly entryListsService: EntryListsService,
    ) {}

    async listCompetitions(viewerId: string, query: CompetitionPageQuery): Promise<Page<CompetitionResponse>> {
        const now = this.clock.getNow();
        return createPage(
            await this.competitionsRepository.findCompetitions(viewerId, now, query),
            query.limit,
            row => [row.opensAt > now, row.votingEndsAt, row.id],
            row => this.toCompetition(row, now),
        );
    }

    async getCompetition(viewerId: string, competitionId: string): Promise<CompetitionDetail> {
        const row = await this.competitionsRepository.findCompetition(competitionId, viewerId);
        if (!row) {
            throw createNotFoundException('competition', competitionId, 'competition_unavailable');
        }
        const competition = this.toCompetition(row, this.clock.getNow());
        return {
            ...competition,
            ownEntry: await this.entryListsService.findOwnEntry(viewerId, competitionId),
            podium:
                competition.state === 'closed' ? await this.entryListsService.listPodium(viewerId, competitionId) : [],
        };
    }

    private toCompetition(row: CompetitionRow, now: Date): CompetitionResponse {
        return {
            ...row,
            state: getCompetitionState(row, now),
            entriesCloseAt: getEntriesCloseAt(row.votingEndsAt),
            cover: row.cover && this.presenter.toMedia(row.cover),
            refusalCode: findRefusal(row, now),
        };
    }
}
