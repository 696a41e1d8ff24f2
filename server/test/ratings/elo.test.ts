import fc from 'fast-check';
import {expect, it} from 'vitest';
import {calculateEloDelta, calculateWinRate} from '../../src/ratings/elo.js';

const ratingArbitrary = fc.double({min: 0, max: 3500, noNaN: true});

it('awards 32 / 11 points for beating a dish rated 400 lower', () => {
    expect(calculateEloDelta(1900, 1500)).toBeCloseTo(32 / 11, 10);
});

it('splits 32 points between the two possible outcomes of any pair', () => {
    const property = fc.property(ratingArbitrary, ratingArbitrary, (first, second) => {
        expect(calculateEloDelta(first, second) + calculateEloDelta(second, first)).toBeCloseTo(32, 10);
    });
    fc.assert(property, {seed: 32});
});

it('calculates the win rate as wins over decided matchups', () => {
    expect(calculateWinRate({wins: 3, losses: 1})).toBe(0.75);
});

it('has no win rate before the first decided matchup', () => {
    expect(calculateWinRate({wins: 0, losses: 0})).toBeNull();
});
