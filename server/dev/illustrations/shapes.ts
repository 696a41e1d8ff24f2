import type {SeededRandom} from '../seeded-random.js';

export interface Point {
    x: number;
    y: number;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Gradients and filters that the shapes refer to. The light comes from the top left. */
export const SHARED_DEFINITIONS = `
    <radialGradient id="shading" cx=".38" cy=".32" r=".75">
        <stop stop-color="#fff" stop-opacity=".38"/><stop offset=".5" stop-color="#fff" stop-opacity="0"/>
        <stop offset=".55" stop-color="#4a1500" stop-opacity="0"/><stop offset="1" stop-color="#4a1500" stop-opacity=".3"/>
    </radialGradient>
    <radialGradient id="hollow" cx=".54" cy=".55" r=".56">
        <stop offset=".72" stop-color="#200c00" stop-opacity="0"/><stop offset="1" stop-color="#200c00" stop-opacity=".3"/>
    </radialGradient>
    <radialGradient id="shadow">
        <stop offset=".78" stop-color="#1a0a00" stop-opacity=".45"/><stop offset="1" stop-color="#1a0a00" stop-opacity="0"/>
    </radialGradient>
    <linearGradient id="daylight" x2="1" y2="1">
        <stop stop-color="#fff4dc" stop-opacity=".2"/><stop offset=".5" stop-color="#fff4dc" stop-opacity="0"/>
        <stop offset=".5" stop-color="#1a0a00" stop-opacity="0"/><stop offset="1" stop-color="#1a0a00" stop-opacity=".22"/>
    </linearGradient>
    <filter id="drop-shadow" x="-2%" y="-2%" width="106%" height="106%" color-interpolation-filters="sRGB">
        <feDropShadow dx="4" dy="7" stdDeviation="5" flood-color="#2a0e00" flood-opacity=".4"/>
    </filter>`;

export function repeatShape(count: number, drawShape: (index: number) => string): string {
    return Array.from({length: count}, (_, index) => drawShape(index)).join('');
}

export function drawCircle(radius: number, fill: string, {x, y}: Point = {x: 0, y: 0}): string {
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawStroke(path: string, color: string, width: number): string {
    return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function drawShadedPath(path: string, color: string): string {
    return `<path d="${path}" fill="${color}"/><path d="${path}" fill="url(#shading)"/>`;
}

export function drawShadedCircle(radius: number, color: string): string {
    return drawCircle(radius, color) + drawCircle(radius, 'url(#shading)');
}

export function placeShape(shape: string, {x, y}: Point, rotationDegrees = 0, scale = 1): string {
    return `<g transform="translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scale})">${shape}</g>`;
}

export function convertPolarToPoint(angle: number, distance: number): Point {
    return {x: Math.cos(angle) * distance, y: Math.sin(angle) * distance};
}

/** Returns a closed, smooth outline whose radius varies by up to the fraction `irregularity`. */
export function createBlobPath(random: SeededRandom, radius: number, irregularity: number, pointCount = 10): string {
    const points = Array.from({length: pointCount}, (_, index) =>
        convertPolarToPoint((index / pointCount) * 2 * Math.PI, radius * random.nextNumber(1 - irregularity, 1)),
    );
    const formatMidpoint = (index: number): string => {
        const [first, second] = [points[index % pointCount]!, points[(index + 1) % pointCount]!];
        return `${(first.x + second.x) / 2} ${(first.y + second.y) / 2}`;
    };
    const curves = points.map(({x, y}, index) => `Q${x} ${y} ${formatMidpoint(index)}`);
    return `M${formatMidpoint(pointCount - 1)}${curves.join('')}Z`;
}

/** Spreads points evenly over a disc: a few on a ring, many on a jittered sunflower spiral. */
export function scatterPoints(random: SeededRandom, count: number, radius: number): Point[] {
    const startAngle = random.nextNumber(0, 2 * Math.PI);
    return Array.from({length: count}, (_, index) => {
        if (count <= 5) {
            const distance = count === 1 ? 0 : radius * random.nextNumber(0.78, 0.92);
            return convertPolarToPoint(startAngle + (index / count) * 2 * Math.PI, distance);
        }
        const angle = startAngle + index * GOLDEN_ANGLE + random.nextNumber(-0.12, 0.12);
        return convertPolarToPoint(angle, radius * Math.sqrt((index + 0.4) / count));
    });
}

/** Draws `count` shapes over a disc, each with a random rotation and a slightly different size. */
export function scatterShapes(random: SeededRandom, count: number, radius: number, drawShape: () => string): string {
    return scatterPoints(random, count, radius)
        .map(point => placeShape(drawShape(), point, random.nextNumber(0, 360), random.nextNumber(0.88, 1.1)))
        .join('');
}
