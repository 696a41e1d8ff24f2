import {BookmarksService} from '../../../src/bookmarks/bookmarks.service.js';
import {DishesService} from '../../../src/dishes/dishes.service.js';
import {HistoryService} from '../../../src/history/history.service.js';
import {REACTION_TYPES} from '../../../src/reactions/reaction.entity.js';
import {ReactionsService} from '../../../src/reactions/reactions.service.js';
import recipes from '../data/recipes.json' with {type: 'json'};
import {getSeededUser, type SeedContext, type SeededDish, TEST_COOK_EMAIL} from '../seed-context.js';

const BOOKMARK_COUNT = 6;
const REACTION_PROBABILITY = 0.45;

/** Returns the dishes that received a recipe. */
async function addRecipes({app, dishes}: SeedContext): Promise<SeededDish[]> {
    const dishesWithRecipe: SeededDish[] = [];
    for (const dish of dishes) {
        const match = recipes.find(({titlePattern}) => new RegExp(titlePattern, 'i').test(dish.title));
        if (match) {
            const recipe = {ingredients: match.ingredients.join('\n'), method: match.steps.join('\n')};
            await app.get(DishesService).updateDish(dish.owner, dish.id, {recipe});
            dishesWithRecipe.push(dish);
        }
    }
    return dishesWithRecipe;
}

async function addBookmarks(context: SeedContext, dishes: SeededDish[]): Promise<void> {
    const cook = getSeededUser(context, TEST_COOK_EMAIL);
    for (const dish of dishes.filter(({owner}) => owner.id !== cook.id).slice(0, BOOKMARK_COUNT)) {
        await context.app.get(BookmarksService).addBookmark(cook, dish.id);
    }
}

export async function addReactions({app, random, users}: SeedContext): Promise<void> {
    for (const voter of users) {
        const {items} = await app.get(HistoryService).listVoteHistory(voter.id, {limit: 30});
        for (const {winner} of items.filter(() => random.nextNumber() < REACTION_PROBABILITY)) {
            await app.get(ReactionsService).setReaction(voter, winner.id, random.pickItem([...REACTION_TYPES]));
        }
    }
}

export async function addBookmarkedRecipes(context: SeedContext): Promise<void> {
    await addBookmarks(context, await addRecipes(context));
}
