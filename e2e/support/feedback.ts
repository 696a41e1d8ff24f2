import type {TestApp} from './TestApp';
import type {TestServer} from './TestServer';

/** Creates saffron's Shakshuka, which has a recipe, nonna's Lasagna, and a user who has not voted yet. */
export async function createPair(server: TestServer) {
    const owner = await server.createUser({displayName: 'saffron'});
    const dish = await server.createDish(owner, {title: 'Shakshuka'});
    await server.createDish(await server.createUser({displayName: 'nonna'}), {title: 'Lasagna'});
    const params = {path: {id: dish.id}};
    const recipe = {ingredients: '4 eggs\n6 tomatoes', method: 'Simmer the tomatoes.\nCrack in the eggs.'};
    await owner.api.PATCH('/dishes/{id}', {params, body: {recipe}});
    return {owner, params, voter: await server.createUser({displayName: 'quiet_judge'})};
}

export function getRecipeItems(app: TestApp, listName: 'Ingredients' | 'Method') {
    return app.screen.getByRole('list', {name: listName}).getByRole('listitem');
}
