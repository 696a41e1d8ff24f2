import type {Schemas} from './ApiTypes';

export type CuisineTag = Schemas['CuisineTag'];

export const MAX_TAG_COUNT = 3;

const LABEL_BY_TAG: Record<CuisineTag, string> = {
    african: 'African',
    american: 'American',
    baking: 'Baking',
    barbecue: 'Barbecue',
    breakfast: 'Breakfast',
    british: 'British',
    brunch: 'Brunch',
    caribbean: 'Caribbean',
    chinese: 'Chinese',
    comfort: 'Comfort',
    dessert: 'Dessert',
    eastern_european: 'Eastern European',
    french: 'French',
    german: 'German',
    greek: 'Greek',
    indian: 'Indian',
    italian: 'Italian',
    japanese: 'Japanese',
    korean: 'Korean',
    latin_american: 'Latin American',
    mediterranean: 'Mediterranean',
    mexican: 'Mexican',
    middle_eastern: 'Middle Eastern',
    nordic: 'Nordic',
    seafood: 'Seafood',
    spanish: 'Spanish',
    thai: 'Thai',
    vegan: 'Vegan',
    vegetarian: 'Vegetarian',
    vietnamese: 'Vietnamese',
};

export const CUISINE_TAGS = Object.keys(LABEL_BY_TAG) as CuisineTag[];

/** A newer server can send a tag that this version of the app does not know. */
export function formatTag(tag: CuisineTag): string {
    return LABEL_BY_TAG[tag] ?? tag;
}
