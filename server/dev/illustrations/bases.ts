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

type DrawBase = (random: SeededRandom, color: string) => string;

const CRUST_COLOR = '#E2A85C';
const TINTS = ['#ffffff30', '#5a1e0022', '#ffd27a38'];

function drawMottling(random: SeededRandom, radius: number): string {
    return scatterShapes(random, 80, radius, () => {
        const path = createBlobPath(random, random.nextNumber(6, 24), 0.5, 6);
        return `<path d="${path}" fill="${random.pickItem(TINTS)}"/>`;
    });
}

function drawSauce(random: SeededRandom, color: string, radius = 280): string {
    return drawShadedPath(createBlobPath(random, radius, 0.05, 22), color) + drawMottling(random, radius - 36);
}

function drawSoup(random: SeededRandom, color: string): string {
    const droplets = scatterShapes(random, 46, 255, () => drawCircle(random.nextNumber(3, 11), '#ffe08a55'));
    return drawCircle(276, color) + drawCircle(276, 'url(#hollow)') + droplets;
}

function drawNoodleNest(random: SeededRandom, color: string, radius: number): string {
    const strands = scatterShapes(random, 120, radius - 95, () => {
        const bend = random.nextNumber(45, 85);
        const path = `M${-bend} 20a${bend} ${bend} 0 0 1 ${bend * 1.8} -30`;
        return drawStroke(path, '#6b2f0050', 17) + drawStroke(path, color, 12) + drawStroke(path, '#ffffff38', 3);
    });
    return drawCircle(radius - 50, color) + drawCircle(radius - 50, '#6b2f0055') + strands;
}

function drawGrains(random: SeededRandom, color: string): string {
    const grains = scatterShapes(random, 620, 246, () =>
        drawStroke('M-8 0h16', random.pickItem([color, color, '#ffffff70', '#6b3a0026']), 10),
    );
    return drawShadedPath(createBlobPath(random, 262, 0.06, 20), color) + grains;
}

function drawLeaves(random: SeededRandom, color: string): string {
    return scatterShapes(random, 52, 212, () => {
        const leafColor = random.pickItem([color, color, '#8DBE4B', '#B5D36B']);
        return (
            drawShadedPath(createBlobPath(random, 72, 0.42, 14), leafColor) + drawStroke('M-38 0h76', '#ffffff55', 4)
        );
    });
}

function drawPizza(random: SeededRandom, color: string): string {
    const blisters = repeatShape(26, () =>
        drawCircle(random.nextNumber(4, 11), '#5c2a0e77', convertPolarToPoint(random.nextNumber(0, 6.3), 268)),
    );
    const crust = drawShadedPath(createBlobPath(random, 300, 0.04, 20), CRUST_COLOR);
    return crust + blisters + drawSauce(random, color, 250);
}

function drawTart(random: SeededRandom, color: string): string {
    const crimps = repeatShape(30, index =>
        placeShape(drawShadedCircle(31, CRUST_COLOR), convertPolarToPoint((index / 30) * 2 * Math.PI, 262)),
    );
    return crimps + drawCircle(262, CRUST_COLOR) + drawSauce(random, color, 250);
}

function drawLatticePie(random: SeededRandom, color: string): string {
    const strips = repeatShape(10, index => {
        const offset = ((index % 5) - 2) * 92;
        const halfLength = Math.sqrt(248 ** 2 - offset ** 2);
        const path = `M${offset} ${-halfLength}V${halfLength}`;
        const strip =
            drawStroke(path, '#A9682A', 46) + drawStroke(path, CRUST_COLOR, 40) + drawStroke(path, '#F3CB8A', 14);
        return placeShape(strip, {x: 0, y: 0}, index < 5 ? 30 : 120);
    });
    return drawTart(random, color) + strips;
}

function drawLoaf(random: SeededRandom, color: string): string {
    const flour = scatterShapes(random, 240, 205, () => drawCircle(random.nextNumber(1, 4), '#fff8e888'));
    const cuts = repeatShape(3, index => {
        const cut =
            drawShadedPath('M-165 0Q0 -70 165 0Q0 28 -165 0Z', '#F4D9A2') +
            drawStroke('M-165 0Q0 -70 165 0', '#5E2C0F', 6);
        return placeShape(cut, {x: 0, y: index * 112 - 100}, -8, index === 1 ? 1.2 : 0.95);
    });
    return (
        drawCircle(275, 'url(#shadow)', {x: 8, y: 14}) +
        drawShadedPath(createBlobPath(random, 258, 0.05), color) +
        flour +
        cuts
    );
}

/** The bottom layer of a dish, which fills the vessel. */
export const BASES = {
    sauce: drawSauce,
    soup: drawSoup,
    creamSoup: (random, color) =>
        drawSoup(random, color) +
        drawStroke('M0 0a26 26 0 0 1 52 0a58 58 0 0 1 -116 0a92 92 0 0 1 184 0a128 128 0 0 1 -230 76', '#FFF6E2dd', 15),
    noodles: (random, color) => drawNoodleNest(random, color, 275),
    noodleSoup: (random, color) => drawSoup(random, color) + drawNoodleNest(random, '#F5DC9A', 235),
    grains: drawGrains,
    leaves: drawLeaves,
    pizza: drawPizza,
    tart: drawTart,
    latticePie: drawLatticePie,
    loaf: drawLoaf,
    cake: (random, color) =>
        drawCircle(292, 'url(#shadow)', {x: 8, y: 14}) + drawShadedCircle(262, color) + drawMottling(random, 226),
    parchment: (random, color) =>
        placeShape(
            `<path d="M-240 -262l484 8l-8 516l-474 -6z" fill="${color}"/>`,
            {x: 0, y: 0},
            random.nextNumber(-9, 9),
        ),
} satisfies Record<string, DrawBase>;
