import {describe, expect, it} from 'vitest';
import {parseIngredients, parseSteps} from '../../src/recipes/parse-recipe.js';

describe('parseIngredients', () => {
    it.each([
        '- ',
        '-',
        '* ',
        '*',
        '•\t',
        '▢ ',
        '✔️ ',
        '- [ ] ',
        '\uF0B7 ',
        '1. ',
        '12) ',
        '(3) ',
        '1️⃣ ',
        '① ',
        '\u200B– ',
    ])('removes the list marker %j', marker => {
        expect(parseIngredients(`${marker}2 eggs`)).toEqual(['2 eggs']);
    });

    it.each([
        '2 eggs',
        '1.5 cups flour',
        '1/2 lemon',
        '½ tsp salt',
        '1-2 cloves',
        '1 - 2 limes',
        '1:1 syrup',
        '00 flour',
        '*very* ripe figs',
    ])('keeps %j unchanged', ingredient => {
        expect(parseIngredients(ingredient)).toEqual([ingredient]);
    });

    it('keeps quantities that count up from 1', () => {
        expect(parseIngredients('1 onion\n2 eggs')).toEqual(['1 onion', '2 eggs']);
    });

    it('drops blank lines, lone bullets and the heading', () => {
        expect(parseIngredients('Ingredients:\n\n \u00A0\n•\n2  eggs \n\n-\nSalt')).toEqual(['2 eggs', 'Salt']);
    });
});

describe('parseSteps', () => {
    it.each([
        '1. Whisk.\n2. Bake.',
        '1.Whisk.\n\n\n2.Bake.',
        'Step 1: Whisk.\nSTEP 2 Bake.',
        'Directions\nStep 1\nWhisk.\n\nStep 2\nBake.',
        '1\nWhisk.\n2\nBake.',
        '1 Whisk.\n2 Bake.',
        '1 - Whisk.\n2 - Bake.',
    ])('removes the numbering of %j', text => {
        expect(parseSteps(text)).toEqual(['Whisk.', 'Bake.']);
    });

    it('keeps a leading number that is not numbering', () => {
        const steps = ['10 minutes before serving, add the peas.', '-18 °C is cold enough.'];

        expect(parseSteps(steps.join('\n'))).toEqual(steps);
    });
});
