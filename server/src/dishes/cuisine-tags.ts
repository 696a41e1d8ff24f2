import {z} from 'zod';

export const cuisineTagSchema = z
    .enum([
        'african',
        'american',
        'baking',
        'barbecue',
        'breakfast',
        'british',
        'brunch',
        'caribbean',
        'chinese',
        'comfort',
        'dessert',
        'eastern_european',
        'french',
        'german',
        'greek',
        'indian',
        'italian',
        'japanese',
        'korean',
        'latin_american',
        'mediterranean',
        'mexican',
        'middle_eastern',
        'nordic',
        'seafood',
        'spanish',
        'thai',
        'vegan',
        'vegetarian',
        'vietnamese',
    ])
    .meta({id: 'CuisineTag'});
export type CuisineTag = z.infer<typeof cuisineTagSchema>;
