import type {RequestBody, Schemas} from './ApiTypes';
import type {MatchupSide} from './Matchup';

export type BlockedMessage = Schemas['BlockedMessage'];
export type NewReport = RequestBody<'/reports', 'post'>;
export type ReportReason = NewReport['reason'];

/** A blind dish is named by its matchup and side, because the app does not know its id. */
export type ReportTarget =
    | {targetType: 'dish' | 'user' | 'message'; targetId: string}
    | {targetType: 'matchup'; targetId: string; side: MatchupSide};

export const MAX_NOTE_LENGTH = 500;

export function listReportReasons({targetType}: ReportTarget): ReportReason[] {
    const isDish = targetType === 'dish' || targetType === 'matchup';
    return isDish ? ['not_homemade', 'offensive', 'spam', 'other'] : ['offensive', 'spam', 'other'];
}
