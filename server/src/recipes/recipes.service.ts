import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DomainEvents} from '../common/domain-events.js';
import {parseIngredients, parseSteps} from './parse-recipe.js';
import {RecipesRepository} from './recipes.repository.js';
import type {RecipeText} from './recipes.schemas.js';

@Injectable()
export class RecipesService implements OnModuleInit {
    constructor(
        private readonly events: DomainEvents,
        private readonly recipesRepository: RecipesRepository,
    ) {}

    onModuleInit(): void {
        this.events.addListener('dishDeleted', ({dishId}) => this.recipesRepository.deleteRecipe(dishId));
    }

    /** The caller checks ownership. Text without any item removes the recipe. */
    saveRecipe(dishId: string, text: RecipeText): Promise<void> {
        const ingredients = parseIngredients(text.ingredients);
        const steps = parseSteps(text.method);
        return ingredients.length === 0 && steps.length === 0
            ? this.recipesRepository.deleteRecipe(dishId)
            : this.recipesRepository.upsertRecipe({dishId, ingredients, steps});
    }
}
