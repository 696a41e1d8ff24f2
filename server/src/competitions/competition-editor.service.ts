import {Injectable} from '@nestjs/common';
import {ApiException, createNotFoundException} from '../common/api-error.js';
import {Clock} from '../common/clock.js';
import {Database} from '../database/database.js';
import {SeasonsRepository} from '../seasons/seasons.repository.js';
import {CompetitionEditorRepository} from './competition-editor.repository.js';
import {type CompetitionState, getCompetitionState, getEntriesCloseAt} from './competition-state.js';
import type {CompetitionDetail, CompetitionInput, RegionList} from './competitions.schemas.js';
import {CompetitionsService} from './competitions.service.js';

@Injectable()
export class CompetitionEditorService {
    constructor(
        private readonly clock: Clock,
        private readonly database: Database,
        private readonly competitionsService: CompetitionsService,
        private readonly editorRepository: CompetitionEditorRepository,
        private readonly seasonsRepository: SeasonsRepository,
    ) {}

    async listRegions(): Promise<RegionList> {
        return {regions: await this.editorRepository.findRegions()};
    }

    async createCompetition(adminId: string, input: CompetitionInput): Promise<CompetitionDetail> {
        await this.validateInput(input);
        const season = await this.seasonsRepository.findOrCreateSeason(input.opensAt);
        const {id} = await this.editorRepository.insertCompetition(input, season.id);
        return this.competitionsService.getCompetition(adminId, id);
    }

    updateCompetition(adminId: string, competitionId: string, input: CompetitionInput): Promise<CompetitionDetail> {
        return this.database.runInTransaction(async () => {
            if ((await this.lockCompetition(competitionId)) === 'closed') {
                throw new ApiException('competition_closed', `competition ${competitionId} is closed`);
            }
            await this.validateInput(input);
            await this.assertEntriesStayValid(competitionId, input);
            const season = await this.seasonsRepository.findOrCreateSeason(input.opensAt);
            await this.editorRepository.updateCompetition(competitionId, input, season.id);
            return this.competitionsService.getCompetition(adminId, competitionId);
        });
    }

    cancelCompetition(competitionId: string): Promise<void> {
        return this.database.runInTransaction(async () => {
            if ((await this.lockCompetition(competitionId)) !== 'upcoming') {
                throw new ApiException('competition_already_open', `competition ${competitionId} has opened`);
            }
            await this.editorRepository.deleteCompetition(competitionId);
        });
    }

    private async lockCompetition(competitionId: string): Promise<CompetitionState> {
        const schedule = await this.editorRepository.lockCompetition(competitionId);
        if (!schedule) {
            throw createNotFoundException('competition', competitionId, 'competition_unavailable');
        }
        return getCompetitionState(schedule, this.clock.getNow());
    }

    private async validateInput({opensAt, votingEndsAt, regionIds}: CompetitionInput): Promise<void> {
        if (getEntriesCloseAt(votingEndsAt) <= opensAt) {
            throw new ApiException('competition_too_short', 'votingEndsAt must be more than 48 hours after opensAt');
        }
        if (votingEndsAt <= this.clock.getNow()) {
            throw new ApiException(
                'competition_end_in_past',
                `votingEndsAt ${votingEndsAt.toISOString()} is in the past`,
            );
        }
        if ((await this.editorRepository.countRegions(regionIds)) !== regionIds.length) {
            throw new ApiException('invalid_request', 'regionIds contains an unknown id', {
                fields: {regionIds: 'invalid'},
            });
        }
    }

    private async assertEntriesStayValid(competitionId: string, input: CompetitionInput): Promise<void> {
        const conflicts = await this.editorRepository.findEntryConflicts(competitionId, input);
        if (conflicts.hasEarlierDish) {
            throw new ApiException('competition_start_conflict', 'an entered dish was posted before opensAt');
        }
        if (conflicts.hasLaterEntry) {
            throw new ApiException(
                'competition_end_conflict',
                'an entry was made less than 48 hours before votingEndsAt',
            );
        }
        if (conflicts.hasExcludedRegion) {
            throw new ApiException('competition_region_conflict', 'an entry was made from outside regionIds');
        }
    }
}
