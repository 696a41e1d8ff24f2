import type {components} from '../definitions/api';
import {ApiError} from './ApiError';
import {getErrorMessage} from './errorMessages';

export type Dish = components['schemas']['Dish'];
export type DishSummary = components['schemas']['DishSummary'];
export type NewDish = components['schemas']['NewDish'];

/** Why the dish's video could not be processed, in the user's words. Null for any other dish. */
export function getFailureMessage({id, failureCode}: Dish): string | null {
    return failureCode && getErrorMessage(new ApiError(failureCode, `transcoding of dish ${id} failed`));
}
