import {containsDisplayName, validateStory, validateTitle} from '../../src/entities/DishText';

describe('validateTitle', () => {
    test('refuses a title of only spaces', () => {
        expect(validateTitle('   ')).toBe('Give your dish a title.');
    });

    test('allows 60 graphemes', () => {
        expect(validateTitle('👩‍🍳'.repeat(60))).toBeUndefined();
    });

    test('refuses 61 graphemes', () => {
        expect(validateTitle('👩‍🍳'.repeat(61))).toBeDefined();
    });
});

describe('validateStory', () => {
    test('allows an empty story', () => {
        expect(validateStory('')).toBeUndefined();
    });

    test('refuses 501 characters', () => {
        expect(validateStory('a'.repeat(501))).toBe('Keep it to 500 characters or fewer.');
    });
});

describe('containsDisplayName', () => {
    test.each([
        ['A WOK HEI original', 'wok_hei', true],
        ["Zoe's ramen", 'Zoë', true],
        ['Made by 🍜🍜🍜', '🍜🍜🍜', true],
        ['Plain ramen', '🍜🍜🍜', false],
        ['Plain ramen', 'wok_hei', false],
        ['Banana bread', 'Ana', false],
        ['王小明的红烧肉', '王小明', true],
    ])('for text %j and name %j returns %s', (text, displayName, expected) => {
        expect(containsDisplayName(text, displayName)).toBe(expected);
    });
});
