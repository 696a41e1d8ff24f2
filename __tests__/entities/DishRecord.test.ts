import {formatWinRate} from '../../src/entities/DishRecord';

test('formats the win rate as a rounded percentage', () => {
    expect(formatWinRate({wins: 2, losses: 1})).toBe('67%');
});

test('formats the win rate as a dash before the first decided matchup', () => {
    expect(formatWinRate({wins: 0, losses: 0})).toBe('–');
});
