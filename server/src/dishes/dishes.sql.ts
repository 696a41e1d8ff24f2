import sql from 'sql-template-tag';
import {isDishListed} from '../common/visibility.js';
import {selectRecipe} from '../recipes/recipes.sql.js';
import {selectDishSummary} from '../summaries/summaries.sql.js';

/** The columns of a `DishListRow`, for a query in which `dish` is the alias of `dishes`. */
export const DISH_LIST_COLUMNS = sql`${selectDishSummary('dish')} AS summary, ${isDishListed('dish')} AS is_listed, dish.created_at`;

/** The columns of a `DishRow`, with the same alias. */
export const DISH_COLUMNS = sql`${DISH_LIST_COLUMNS}, dish.story, dish.tags, dish.is_under_review, dish.failure_code,
    ${selectRecipe('dish.id')} AS recipe, (SELECT name FROM regions WHERE regions.id = dish.region_id) AS region_name`;
