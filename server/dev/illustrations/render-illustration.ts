import sharp from 'sharp';
import {z} from 'zod';

import {SeededRandom} from '../seeded-random.js';
import {BASES} from './bases.js';
import {defineEmoji, drawEmoji} from './emoji.js';
import {placeShape, scatterPoints, scatterShapes, SHARED_DEFINITIONS} from './shapes.js';
import {drawTable, drawVessel, VESSEL_NAMES} from './table.js';
import {TOPPINGS} from './toppings.js';

export const illustrationSchema = z.object({
    vessel: z.enum(VESSEL_NAMES),
    base: z.tuple([z.keyof(z.object(BASES)), z.string()]).optional(),
    /** Piece count by topping or emoji name, from the bottom layer to the top. */
    toppings: z.record(z.string(), z.int()),
    /** Emoji names of the ingredients that lie on the table. */
    ingredients: z.array(z.string()),
});
export type Illustration = z.infer<typeof illustrationSchema>;

/** The size of the card rendition. Rendering and processing the pictures take most of the seed's CPU time. */
const IMAGE_SIZE = 720;
const FOOD_RADIUS = 250;

function drawToppingLayer(random: SeededRandom, name: string, count: number, isBottomLayer: boolean): string {
    const topping = TOPPINGS[name];
    if (topping) {
        const spread = count <= 5 ? Math.min(FOOD_RADIUS - topping.radius, 170) : FOOD_RADIUS - topping.radius * 0.8;
        return scatterShapes(random, count, spread, () => topping.drawPiece(random));
    }
    // An emoji in the bottom layer is the dish itself; further up it is a garnish.
    const size = isBottomLayer ? 470 / count ** 0.52 : 92;
    return scatterPoints(random, count, FOOD_RADIUS + 25 - size / 2)
        .map(point => placeShape(drawEmoji(name, size), point, random.nextNumber(-24, 24)))
        .join('');
}

/** In opposite corners, partly outside the picture. */
function drawIngredients(random: SeededRandom, names: string[]): string {
    const side = random.pickItem([-1, 1]);
    return names
        .map((name, index) => {
            const direction = index % 2 === 0 ? -1 : 1;
            const point = {
                x: direction * side * random.nextNumber(210, 290),
                y: direction * random.nextNumber(335, 360),
            };
            return placeShape(drawEmoji(name, 165), point, random.nextNumber(-35, 35));
        })
        .join('');
}

/** Renders a dish from above as a square JPEG. `seed` selects the table, the linen, the glaze and the arrangement. */
export async function renderIllustration(illustration: Illustration, seed: string): Promise<Buffer> {
    const {vessel, base, toppings, ingredients} = illustration;
    const random = new SeededRandom(seed);
    const emojiNames = new Set([...Object.keys(toppings).filter(name => !TOPPINGS[name]), ...ingredients]);
    const emojiDefinitions = await Promise.all([...emojiNames].map(name => defineEmoji(name)));
    const toppingLayers = Object.entries(toppings).map(([name, count], index) =>
        drawToppingLayer(random, name, count, index === 0),
    );
    const viewSize = random.nextNumber(790, 920);
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" viewBox="${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}">
        <defs>${SHARED_DEFINITIONS}${emojiDefinitions.join('')}</defs>
        ${drawTable(random)}
        ${drawVessel(random, vessel)}
        ${base ? BASES[base[0]](random, base[1]) : ''}
        <g filter="url(#drop-shadow)">${drawIngredients(random, ingredients)}${toppingLayers.join('')}</g>
        <rect x="-500" y="-500" width="1000" height="1000" fill="url(#daylight)"/>
    </svg>`;
    return sharp(Buffer.from(svg)).jpeg({quality: 90}).toBuffer();
}
