import {readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {startCase} from 'es-toolkit';
import {z} from 'zod';
import {illustrationSchema, renderIllustration} from '../illustrations/render-illustration.js';
import dishData from './data/dishes.json' with {type: 'json'};

export interface CatalogDish {
    title: string;
    story: string;
    tags: string[];
    loadPicture(): Promise<Buffer>;
}

const PHOTO_FILE_NAME = /\.(jpe?g|png|webp)$/i;
const PHOTO_STORIES = [
    'My grandmother never wrote this one down, so it took eleven tries. I knew it was right when the kitchen smelled like hers.',
    'Made on a rainy Sunday with the radio on and nowhere to be. There were supposed to be leftovers.',
    'The dish that everyone asks me to bring. I change one small thing each time, and this is the best it has been.',
    'I ate this once on a trip and thought about it for two years. Close enough, at last.',
    'Nothing clever here: good ingredients, enough salt, and ten more minutes than the recipe said.',
];

export const ILLUSTRATED_DISHES: CatalogDish[] = z
    .array(
        z.object({title: z.string(), story: z.string(), tags: z.array(z.string()), illustration: illustrationSchema}),
    )
    .parse(dishData)
    .map(({illustration, ...dish}) => ({...dish, loadPicture: () => renderIllustration(illustration, dish.title)}));

/** Loads all pictures in parallel. The timeline posts one or two dishes at a time, which would leave cores idle. */
export function preloadPictures(dishes: CatalogDish[]): Promise<CatalogDish[]> {
    return Promise.all(
        dishes.map(async dish => {
            const picture = await dish.loadPicture();
            return {...dish, loadPicture: () => Promise.resolve(picture)};
        }),
    );
}

/** Returns one dish for each photo in `photoDirectory`, titled from its file name. */
export async function listPhotoDishes(photoDirectory: string): Promise<CatalogDish[]> {
    const fileNames = (await readdir(photoDirectory)).filter(fileName => PHOTO_FILE_NAME.test(fileName)).sort();
    if (fileNames.length === 0) {
        throw new Error(`SEED_PHOTO_DIRECTORY ${photoDirectory} contains no JPEG, PNG or WebP file`);
    }
    return fileNames.map((fileName, index) => ({
        title: startCase(path.parse(fileName).name).slice(0, 60),
        story: PHOTO_STORIES[index % PHOTO_STORIES.length]!,
        tags: [],
        loadPicture: () => readFile(path.join(photoDirectory, fileName)),
    }));
}
