import type {components, paths} from '../definitions/api';

export type ModerationCase = components['schemas']['ModerationCase'];
export type ModerationAction = components['schemas']['ModerationAction'];
export type ModerationTarget = components['schemas']['ModerationTarget'];
export type ModeratedDish = components['schemas']['ModeratedDish'];
export type NewAction = paths['/moderation/cases/{id}/actions']['post']['requestBody']['content']['application/json'];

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
    if (reportCount === 0) {
        return 'Automatic flag';
    }
    return reportCount === 1 ? '1 report' : `${reportCount} reports`;
}
