import type {components} from '../definitions/api';
import {getErrorCodeMessage} from './errorMessages';

export type Dish = components['schemas']['Dish'];
export type DishSummary = components['schemas']['DishSummary'];
export type NewDish = components['schemas']['NewDish'];

/** Why the dish's video could not be processed, in the user's words. Null for any other dish. */
export function getFailureMessage({failureCode}: Dish): string | null {
    return failureCode && getErrorCodeMessage(failureCode);
}
