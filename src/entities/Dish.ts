import type {RequestBody, Schemas} from './ApiTypes';
import {getErrorCodeMessage} from './ErrorMessage';

export type Dish = Schemas['Dish'];
export type DishSummary = Schemas['DishSummary'];
export type NewDish = Schemas['NewDish'];
export type DishChanges = RequestBody<'/dishes/{id}', 'patch'>;

/** Why the dish's video could not be processed, in the user's words. Null for any other dish. */
export function getFailureMessage({failureCode}: Dish): string | null {
    return failureCode && getErrorCodeMessage(failureCode);
}
