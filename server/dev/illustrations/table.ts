import type {SeededRandom} from '../seeded-random.js';
import {drawCircle, drawShadedCircle, drawStroke, placeShape, repeatShape, scatterShapes} from './shapes.js';

export const VESSEL_NAMES = ['plate', 'bowl', 'skillet', 'pot', 'board'] as const;
type VesselName = (typeof VESSEL_NAMES)[number];

const PAINT_COLORS = ['#2F5D62', '#D9A441', '#C8684A', '#8FA98B', '#27384F', '#E7C3B0', '#6E2F3A', '#A9C4CE'];
const WOOD_COLORS = ['#7A4B2C', '#B9854F', '#4B3122', '#D2AE7E'];
const BOARD_COLORS = ['#E3BE88', '#D9AE72', '#54331F'];
const STONE_COLORS = ['#E9E4DC', '#3B3F44', '#D8CDBB'];
const LINEN_COLORS = ['#B9412E', '#36597F', '#5F7F55', '#C9952F', '#8A7F73'];
const GLAZE_COLORS = ['#FBF8F1', '#FBF8F1', '#F0E4CF', '#BFD5CC', '#31517A', '#2E3033', '#9DB9D3'];
const ENAMEL_COLORS = ['#C93A24', '#1F5C7A', '#E58A2B', '#3E6B4F'];

function fillCanvas(fill: string): string {
    return `<rect x="-500" y="-500" width="1000" height="1000" fill="${fill}"/>`;
}

function drawWoodGrain(random: SeededRandom, halfWidth: number, halfHeight: number): string {
    return repeatShape(46, () => {
        const x = random.nextNumber(-halfWidth, halfWidth);
        const path = `M${x} ${-halfHeight}q${random.nextNumber(-16, 16)} ${halfHeight / 2} 0 ${halfHeight}t0 ${halfHeight}`;
        return drawStroke(path, random.pickItem(['#2a100018', '#ffe9c414']), random.nextNumber(1.5, 6));
    });
}

function drawPlanks(random: SeededRandom): string {
    const seams = repeatShape(5, index => drawStroke(`M${index * 215 - 430} -500v1000`, '#1c0a0055', 4));
    const planks = fillCanvas(random.pickItem(WOOD_COLORS)) + drawWoodGrain(random, 500, 500) + seams;
    return placeShape(planks, {x: 0, y: 0}, random.pickItem([0, 90]));
}

function drawTiles(random: SeededRandom): string {
    const grout = repeatShape(7, index =>
        drawStroke(`M${index * 150 - 450} -500v1000M-500 ${index * 150 - 450}h1000`, '#ffffff40', 5),
    );
    return fillCanvas(random.pickItem(PAINT_COLORS)) + grout;
}

function drawSpeckledSurface(random: SeededRandom): string {
    const specks = scatterShapes(random, 260, 720, () =>
        drawCircle(random.nextNumber(1, 5), random.pickItem(['#ffffff26', '#0000001a'])),
    );
    return fillCanvas(random.pickItem([...STONE_COLORS, ...PAINT_COLORS])) + specks;
}

function drawLinen(random: SeededRandom): string {
    const color = random.pickItem(LINEN_COLORS);
    const drawStripe = (path: string, opacity: string, width: number): string =>
        `<path d="${path}" stroke="${color}${opacity}" stroke-width="${width}"/>`;
    const pattern = random.pickItem([
        repeatShape(9, index => drawStripe(`M${index * 64 - 256} -290v580M-290 ${index * 64 - 256}h580`, '66', 32)),
        repeatShape(19, index => drawStripe(`M${index * 30 - 270} -290v580`, 'aa', 6)),
        drawStripe('M-235 -290v580M235 -290v580', 'ee', 26) + drawStripe('M-200 -290v580M200 -290v580', 'ee', 7),
        drawStripe('M0 -290v580', 'ee', 580) +
            '<path d="M-268 -268h536v536h-536z" fill="none" stroke="#fff9" stroke-width="3" stroke-dasharray="12 9"/>',
    ]);
    const cloth = `<path d="M-286 -284h584v584h-584z" fill="#1a0a0030"/><path d="M-290 -290h580v580h-580z" fill="#F6EFE1"/>`;
    const center = {x: random.pickItem([-170, 170]), y: random.pickItem([-170, 190])};
    return placeShape(cloth + pattern, center, random.nextNumber(-35, 35));
}

export function drawTable(random: SeededRandom): string {
    const drawSurface = random.pickItem([drawPlanks, drawPlanks, drawTiles, drawSpeckledSurface, drawSpeckledSurface]);
    return drawSurface(random) + drawLinen(random);
}

function drawRoundVessel(color: string, radius: number, innerRadius: number): string {
    return (
        drawCircle(radius + 44, 'url(#shadow)', {x: 14, y: 22}) +
        drawCircle(radius, color) +
        `<circle r="${radius - 5}" fill="none" stroke="#ffffff55" stroke-width="5"/>` +
        drawCircle(innerRadius, 'url(#hollow)')
    );
}

function drawRimPattern(random: SeededRandom, radius: number): string {
    const color = random.pickItem(['#3F6AA0', '#C69A4B', '#B5533C']);
    const dashes = random.pickItem(['none', '1 22', '26 16']);
    return `<circle r="${radius}" fill="none" stroke="${color}" stroke-width="7" stroke-linecap="round" stroke-dasharray="${dashes}"/>`;
}

function drawBoard(random: SeededRandom): string {
    const outline = 'x="-285" y="-330" width="570" height="660" rx="56"';
    const board =
        `<rect ${outline} transform="translate(12 18)" fill="#1a0a0050"/><rect ${outline} fill="${random.pickItem(BOARD_COLORS)}"/>` +
        drawWoodGrain(random, 240, 322) +
        '<rect x="-258" y="-303" width="516" height="606" rx="36" fill="none" stroke="#3a1a0038" stroke-width="9"/>';
    return placeShape(board, {x: 0, y: 0}, random.nextNumber(-12, 12));
}

/** Every vessel is centered and holds food up to a radius of about 270. */
export function drawVessel(random: SeededRandom, name: VesselName): string {
    const drawHandles = (handles: string): string => placeShape(handles, {x: 0, y: 0}, random.nextNumber(-40, 40));
    switch (name) {
        case 'plate':
            return drawRoundVessel(random.pickItem(GLAZE_COLORS), 345, 285) + drawRimPattern(random, 320);
        case 'bowl':
            return drawRoundVessel(random.pickItem(GLAZE_COLORS), 322, 304);
        case 'skillet': {
            const handle = drawStroke('M0 300v250', '#26262A', 70) + drawStroke('M-14 350v200', '#ffffff1c', 10);
            return drawHandles(handle) + drawRoundVessel('#2C2C31', 322, 300);
        }
        case 'pot': {
            const color = random.pickItem(ENAMEL_COLORS);
            const handles = drawStroke('M-85 -300q0 -80 85 -80t85 80M-85 300q0 80 85 80t85 -80', color, 30);
            return drawHandles(handles) + drawRoundVessel(color, 322, 300) + drawShadedCircle(296, '#F3E8D2');
        }
        case 'board':
            return drawBoard(random);
    }
}
