import {range} from 'es-toolkit';

const SEGMENT_COUNT = 4;
const SEGMENT_BIT_COUNT = 16;

/** Must stay below `2 * SEGMENT_COUNT`, so that a match has a segment that differs in at most one bit. */
export const MAX_HAMMING_DISTANCE = 6;

/**
 * Returns each segment of `hash` and its one-bit variants, encoded like the SQL function `get_hash_segments`, which
 * is indexed: the segment's index, followed by its 16 bits.
 */
export function listNeighborSegments(hash: bigint): number[] {
    return range(SEGMENT_COUNT).flatMap(index => {
        const bits = Number(BigInt.asUintN(SEGMENT_BIT_COUNT, hash >> BigInt(index * SEGMENT_BIT_COUNT)));
        const segment = (index << SEGMENT_BIT_COUNT) | bits;
        return [segment, ...range(SEGMENT_BIT_COUNT).map(bitIndex => segment ^ (1 << bitIndex))];
    });
}
