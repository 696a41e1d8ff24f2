import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {DomainEvents} from '../../src/common/domain-events.js';
import {setUpTestServer} from '../support/test-server.js';
import {postPhotoDish} from '../support/uploads.js';
import {getMatchup} from '../support/voting.js';
import {createDecidedMatchup} from './decided-matchup.js';

const server = setUpTestServer();

const RECIPE_TEXT = {ingredients: '• 2 eggs\r\n\r\n• Salt', method: '1. Whisk.\r\n2. Bake.'};
const EXPECTED_RECIPE = {ingredients: ['2 eggs', 'Salt'], steps: ['Whisk.', 'Bake.']};

async function postDishWithRecipe() {
    const api = await server.createClient();
    const {body} = await postPhotoDish(api, undefined, {story: 'For Sundays.', recipe: RECIPE_TEXT});
    return {api, path: `/dishes/${body.id}`, dishId: body.id};
}

describe('a recipe', () => {
    it('is shown to other users as clean lists', async () => {
        const {path} = await postDishWithRecipe();
        const viewerApi = await server.createClient();

        expect((await viewerApi.get(path)).body.recipe).toEqual(EXPECTED_RECIPE);
    });

    it('is optional', async () => {
        const {body} = await postPhotoDish(await server.createClient());

        expect(body.recipe).toBeNull();
    });

    it('is replaced without changing the story', async () => {
        const {api, path} = await postDishWithRecipe();

        const {body} = await api.patch(path, {recipe: {ingredients: '"00" flour, {sifted}', method: ''}});

        expect(body).toMatchObject({story: 'For Sundays.', recipe: {ingredients: ['"00" flour, {sifted}'], steps: []}});
    });

    it('is kept when the story is edited', async () => {
        const {api, path} = await postDishWithRecipe();

        expect((await api.patch(path, {story: 'For Mondays.'})).body.recipe).toEqual(EXPECTED_RECIPE);
    });

    it('is removed by text without any item', async () => {
        const {api, path} = await postDishWithRecipe();

        expect((await api.patch(path, {recipe: {ingredients: '•', method: ' '}})).body.recipe).toBeNull();
    });

    it('emits dishEdited when it changes', async () => {
        const {api, path, dishId} = await postDishWithRecipe();
        const editedDishIds: string[] = [];
        server.app.get(DomainEvents).addListener('dishEdited', async event => void editedDishIds.push(event.dishId));

        await api.patch(path, {recipe: RECIPE_TEXT});

        expect(editedDishIds).toEqual([dishId]);
    });

    it('cannot be edited by another user', async () => {
        const {path} = await postDishWithRecipe();
        const viewerApi = await server.createClient();

        expect((await viewerApi.patch(path, {recipe: RECIPE_TEXT})).status).toBe(403);
    });

    it.each([{ingredients: 'a'.repeat(2001)}, {method: 'a'.repeat(4001)}])(
        'returns 400 above its length limit (%#)',
        async overrides => {
            const {api, path} = await postDishWithRecipe();

            const {body} = await api.patch(path, {recipe: {...RECIPE_TEXT, ...overrides}});

            expect(body).toMatchObject({statusCode: 400, details: {fields: {recipe: 'too_long'}}});
        },
    );

    it('is not part of a served matchup', async () => {
        await postDishWithRecipe();
        await postDishWithRecipe();

        const matchup = await getMatchup(await server.createClient());

        expect(Object.keys(matchup.left)).toEqual(['title', 'story', 'media']);
        expect(JSON.stringify(matchup)).not.toContain('Whisk');
    });

    it('is deleted with its dish', async () => {
        const {api, path} = await postDishWithRecipe();

        await api.delete(path);

        expect(await server.database.queryRows(sql`SELECT dish_id FROM recipes`)).toEqual([]);
    });

    it('leaves the rating unchanged', async () => {
        const {winner, winnerApi} = await createDecidedMatchup(server);

        const {body} = await winnerApi.patch(`/dishes/${winner.id}`, {recipe: RECIPE_TEXT});

        expect(body).toMatchObject({rating: 1516, wins: 1, losses: 0});
    });
});
