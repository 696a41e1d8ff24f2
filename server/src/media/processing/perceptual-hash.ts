import type {Sharp} from 'sharp';

const SAMPLE_SIZE = 32;
const FREQUENCY_COUNT = 8;

const COSINES = Array.from({length: FREQUENCY_COUNT}, (_, frequency) =>
    Array.from({length: SAMPLE_SIZE}, (__, index) =>
        Math.cos(((2 * index + 1) * (frequency + 1) * Math.PI) / (2 * SAMPLE_SIZE)),
    ),
);

function calculateDotProduct(weights: number[], values: ArrayLike<number>): number {
    return weights.reduce((sum, weight, index) => sum + weight * (values[index] ?? 0), 0);
}

/**
 * Returns the pHash as a signed 64-bit integer: one bit per low-frequency DCT coefficient, set when it is above the
 * median. Resized or recompressed copies of an image differ in few bits.
 */
export async function calculatePerceptualHash(image: Sharp): Promise<bigint> {
    const pixels = await image.resize(SAMPLE_SIZE, SAMPLE_SIZE, {fit: 'fill'}).greyscale().raw().toBuffer();
    const rows = Array.from({length: SAMPLE_SIZE}, (_, index) =>
        pixels.subarray(index * SAMPLE_SIZE, (index + 1) * SAMPLE_SIZE),
    );
    const coefficients = COSINES.flatMap(horizontalWeights => {
        const rowCoefficients = rows.map(row => calculateDotProduct(horizontalWeights, row));
        return COSINES.map(verticalWeights => calculateDotProduct(verticalWeights, rowCoefficients));
    });
    const median = coefficients.toSorted((first, second) => first - second)[coefficients.length / 2] ?? 0;
    const bits = coefficients.map(coefficient => (coefficient >= median ? '1' : '0')).join('');
    return BigInt.asIntN(64, BigInt(`0b${bits}`));
}
