import type {SeededRandom} from '../seeded-random.js';
import {
    convertPolarToPoint,
    createBlobPath,
    drawCircle,
    drawShadedCircle,
    drawShadedPath,
    drawStroke,
    placeShape,
    repeatShape,
    scatterShapes,
} from './shapes.js';

interface Topping {
    /** Keeps the pieces inside the vessel. */
    radius: number;
    drawPiece: (random: SeededRandom) => string;
}

const ORIGIN = {x: 0, y: 0};

function defineChunk(radius: number, color: string, fleckColor = '#4a1a0044'): Topping {
    return {
        radius,
        drawPiece: random =>
            drawShadedPath(createBlobPath(random, radius * 1.15, 0.25, 8), color) +
            scatterShapes(random, 7, radius * 0.7, () =>
                drawCircle(radius * random.nextNumber(0.04, 0.11), fleckColor),
            ),
    };
}

function defineShape(radius: number, shape: string): Topping {
    return {radius, drawPiece: () => shape};
}

function defineCube(color: string): Topping {
    return defineShape(32, drawShadedPath('M-20 -28h40q8 0 8 8v40q0 8 -8 8h-40q-8 0 -8 -8v-40q0 -8 8 -8z', color));
}

function defineRing(radius: number, color: string): Topping {
    return defineShape(radius, `<circle r="${radius}" fill="#ffffff30" stroke="${color}" stroke-width="6"/>`);
}

function defineRoundSlice(radius: number, skinColor: string, fleshColor: string, segmentColor: string): Topping {
    const segment = `<path d="M9 0L39 -14Q45 0 39 14Z" fill="${segmentColor}"/>`;
    const segments = repeatShape(8, index => placeShape(segment, ORIGIN, index * 45));
    const slice = drawCircle(52, skinColor) + drawCircle(47, fleshColor) + segments;
    return defineShape(radius, placeShape(slice, ORIGIN, 0, radius / 52));
}

function defineWedge(skinColor: string, fleshColor: string): Topping {
    const outline = 'M-66 0Q0 -78 66 0Q0 -14 -66 0Z';
    return defineShape(52, drawShadedPath(outline, fleshColor) + drawStroke('M-66 0Q0 -78 66 0', skinColor, 6));
}

function defineFillet(color: string, markColor: string): Topping {
    const marks = repeatShape(6, index => drawStroke(`M${index * 36 - 98} -40q22 40 6 80`, markColor, 7));
    return defineShape(
        105,
        drawShadedPath('M-130 -34Q-126 -60 -90 -58L104 -52Q136 -48 132 0T100 54L-98 58Q-138 52 -130 -34Z', color) +
            marks,
    );
}

function defineSprinkle(color: string, length: number, width: number): Topping {
    return defineShape(14, drawStroke(`M0 0h${length}`, color, width));
}

const drawYolk = (radius: number): string => drawShadedCircle(radius, '#FFAA14');
const SHRIMP_CURVE = 'M28 -28A38 38 0 1 0 30 26';

/** Pieces drawn as vector shapes. Any other topping name is looked up in the Fluent Emoji set. */
export const TOPPINGS: Record<string, Topping> = {
    friedEgg: {
        radius: 92,
        drawPiece: random => `<path d="${createBlobPath(random, 98, 0.22)}" fill="#FFFAEE"/>${drawYolk(35)}`,
    },
    boiledEgg: defineShape(95, `<ellipse rx="66" ry="50" fill="#FFF6E0"/>${drawYolk(31)}`),
    yolk: defineShape(44, drawYolk(44)),
    meatball: defineChunk(48, '#8A4524'),
    beef: defineChunk(38, '#6B331C'),
    ragu: defineChunk(150, '#A83A18', '#5A1C0C88'),
    chicken: defineChunk(38, '#DE9443'),
    thigh: defineChunk(84, '#C7712A'),
    potato: defineChunk(36, '#F0C562'),
    squash: defineChunk(32, '#F08A24'),
    crumble: defineChunk(15, '#9A4E26'),
    nut: defineChunk(13, '#D6A565'),
    feta: defineChunk(14, '#FFFBF0', '#00000010'),
    cream: defineChunk(50, '#FFF8E8', '#e0a04030'),
    fritter: defineChunk(80, '#DFA03F'),
    scallop: defineChunk(52, '#EFC488', '#a8561a88'),
    tofu: defineCube('#FAEFD2'),
    tuna: defineCube('#DB4A55'),
    crouton: defineCube('#E0A653'),
    mangoCube: defineCube('#FFB627'),
    salmon: defineFillet('#F2824F', '#FFD9BC'),
    whiteFish: defineFillet('#F3D7A4', '#B9722E'),
    rib: defineFillet('#7C3118', '#3E150A'),
    steak: defineShape(
        80,
        drawShadedPath('M-92 -26Q0 -52 92 -26Q106 0 92 26Q0 44 -92 26Q-106 0 -92 -26Z', '#5C2A17') +
            drawShadedPath('M-80 -16Q0 -38 80 -16Q88 0 80 16Q0 30 -80 16Q-88 0 -80 -16Z', '#CF6660'),
    ),
    prawn: defineShape(
        58,
        drawShadedPath('M26 28L58 -6L66 30Z', '#E4502A') +
            drawStroke(SHRIMP_CURVE, '#F5834E', 31) +
            `<path d="${SHRIMP_CURVE}" fill="none" stroke="#FFDCC2" stroke-width="27" stroke-dasharray="5 19"/>`,
    ),
    mussel: defineShape(
        58,
        drawShadedPath('M-68 0Q-10 -56 50 -30Q84 0 50 30Q-10 48 -68 0Z', '#252A3A') +
            '<ellipse cx="12" rx="34" ry="18" fill="#F2A355"/>',
    ),
    mushroom: defineShape(
        40,
        drawShadedPath('M-40 6Q-40 -36 0 -36T40 6Q26 14 12 6L15 36H-15L-12 6Q-26 14 -40 6Z', '#B98655'),
    ),
    rigatoni: defineShape(
        44,
        drawShadedPath('M-44 -19h88q8 19 0 38h-88q-8 -19 0 -38z', '#F2B04E') +
            drawStroke('M-40 -8h80M-40 6h80', '#C2571F88', 4),
    ),
    swirlBun: defineShape(
        80,
        drawShadedCircle(84, '#DDA057') +
            drawStroke('M0 0a10 10 0 0 1 20 0a24 24 0 0 1 -48 0a38 38 0 0 1 76 0a54 54 0 0 1 -108 0', '#7B3A16', 9),
    ),
    maki: defineShape(54, drawCircle(56, '#1F2E22') + drawCircle(48, '#FBF7EC') + drawShadedCircle(21, '#F2824F')),
    tomatoSlice: defineRoundSlice(58, '#C92A1C', '#EC4B32', '#F98B4E'),
    lemonSlice: defineRoundSlice(44, '#F4C81E', '#FFF8D6', '#FBE063'),
    limeSlice: defineRoundSlice(38, '#4F9A2C', '#EEF7CF', '#B5D95C'),
    orangeSlice: defineRoundSlice(62, '#EE7C12', '#FFE2B0', '#FB9A28'),
    cucumberSlice: defineRoundSlice(36, '#2F6F34', '#DDEFB8', '#C3E097'),
    beetSlice: defineRoundSlice(52, '#5C0F30', '#8F1A48', '#A82A5A'),
    radishSlice: defineRoundSlice(26, '#DA3560', '#FFF7F5', '#FBE7E7'),
    bananaSlice: defineRoundSlice(36, '#E8C774', '#FBEDC0', '#F3DDA0'),
    avocadoWedge: defineWedge('#3F7A2B', '#C5DB72'),
    appleWedge: defineWedge('#B5361F', '#F5CF82'),
    peachWedge: defineWedge('#D9482B', '#FCAA45'),
    pepperoni: defineChunk(38, '#B92E1E', '#ffb08a99'),
    cherryTomato: defineShape(26, drawShadedCircle(25, '#E5361F')),
    blackOlive: defineShape(20, '<circle r="13" fill="none" stroke="#33222B" stroke-width="12"/>'),
    chickpea: defineShape(18, drawShadedCircle(15, '#E6B96B')),
    pea: defineShape(16, drawShadedCircle(11, '#74B53A')),
    corn: defineShape(16, drawShadedCircle(10, '#FFD23E')),
    bean: defineShape(22, drawStroke('M-12 0q12 -9 24 0', '#6A2420', 19)),
    blueberry: defineShape(22, drawShadedCircle(20, '#3F4A8C') + drawCircle(5, '#22264F')),
    raspberry: defineShape(
        28,
        repeatShape(8, index =>
            placeShape(drawShadedCircle(11, '#DA2450'), convertPolarToPoint(index * 0.9, index < 7 ? 16 : 0)),
        ),
    ),
    asparagus: defineShape(
        110,
        drawStroke('M-110 0h190', '#6FA83C', 18) + drawShadedPath('M70 -14Q110 -16 128 0Q110 16 70 14Z', '#47802F'),
    ),
    basil: defineShape(
        40,
        drawShadedPath('M-38 0Q-6 -42 40 0Q-6 42 -38 0Z', '#3F8F35') + drawStroke('M-34 0h60', '#A6D47C', 2.5),
    ),
    scallion: defineRing(10, '#62B13F'),
    chili: defineRing(12, '#DD2A1B'),
    redOnion: defineRing(30, '#B1508C'),
    herbs: defineShape(16, '<path d="M-10 0l7 -9l6 5l9 -2l-4 12l-9 -1z" fill="#3A8630"/>'),
    pomegranate: defineSprinkle('#C11238', 4, 13),
    sesame: defineSprinkle('#FFF3D6', 6, 5),
    parmesan: defineSprinkle('#FFF2C4', 20, 6),
    spice: defineSprinkle('#5A1C0C', 1, 5),
    sugar: defineSprinkle('#FFFFFFdd', 1, 5),
};
