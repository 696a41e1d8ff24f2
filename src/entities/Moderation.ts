import {formatCount} from '../utils/numbers';
import type {RequestBody, Schemas} from './ApiTypes';

export type ModerationCase = Schemas['ModerationCase'];
export type ModerationAction = Schemas['ModerationAction'];
export type ModerationTarget = Schemas['ModerationTarget'];
export type ModeratedDish = Schemas['ModeratedDish'];
export type NewAction = RequestBody<'/moderation/cases/{id}/actions', 'post'>;

export const MAX_SUSPENSION_REASON_LENGTH = 200;

export const LABEL_BY_REASON: Record<ModerationCase['reasons'][number]['reason'], string> = {
    spam: 'Spam',
    offensive: 'Offensive',
    not_homemade: 'Not homemade',
    other: 'Something else',
    abusive_text: 'Flagged words',
    duplicate_photo: 'Matching photo',
};

export function getTargetTitle({dish, owner}: ModerationTarget): string {
    return dish?.title ?? owner.displayName;
}

/** Examples: "Dish by nonnas_pot", "Message". */
export function describeTargetType({type, owner}: ModerationTarget): string {
    return {dish: `Dish by ${owner.displayName}`, user: 'Profile', message: 'Message'}[type];
}

export function formatReportCount(reportCount: number): string {
    return reportCount === 0 ? 'Automatic flag' : formatCount(reportCount, 'report');
}
