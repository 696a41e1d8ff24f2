import {createHash} from 'node:crypto';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Park-Miller generator: the same seed text always gives the same sequence. */
export class SeededRandom {
    private state: number;

    constructor(seed: string) {
        this.state = (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;
    }

    nextNumber(min = 0, max = 1): number {
        this.state = (this.state * MULTIPLIER) % MODULUS;
        return min + (this.state / MODULUS) * (max - min);
    }

    pickItem<Item>(items: readonly Item[]): Item {
        return items[Math.floor(this.nextNumber(0, items.length))]!;
    }
}
