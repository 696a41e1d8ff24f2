import type {Matchup, NextMatchup, VoteResult} from '../../src/entities/Matchup';
import type {Media} from '../../src/entities/Media';

export function createTestMedia(overrides: Partial<Media> = {}): Media {
    return {
        type: 'photo',
        url: 'https://media.example.com/detail.jpg',
        posterUrl: 'https://media.example.com/detail.jpg',
        cardUrl: 'https://media.example.com/card.jpg',
        thumbnailUrl: 'https://media.example.com/thumbnail.jpg',
        width: 1600,
        height: 1200,
        dominantColor: '#a8501c',
        durationSec: null,
        ...overrides,
    };
}

export function createTestMatchup({
    id = 'matchup-1',
    leftTitle = 'Shakshuka',
    media = createTestMedia(),
} = {}): Matchup {
    return {
        id,
        left: {title: leftTitle, story: 'The last of the garden tomatoes.', media},
        right: {title: 'Ragù', story: 'Six hours on the stove.', media: createTestMedia()},
    };
}

export function createTestNextMatchup(
    matchup: Matchup | null,
    dailyLimit: Partial<NextMatchup['dailyLimit']> = {},
): NextMatchup {
    return {
        matchup,
        dailyLimit: {
            answeredCount: 12,
            maxCount: 200,
            isReached: false,
            resetsAt: '2027-01-12T00:00:00Z',
            ...dailyLimit,
        },
    };
}

export function createTestVoteResult(): VoteResult {
    return {
        winner: 'left',
        left: {
            dishId: 'dish-1',
            owner: {id: 'user-2', displayName: 'saffron', avatarUrl: null},
            rating: 1634,
            ratingChange: 14,
            wins: 39,
            losses: 15,
            winRate: 39 / 54,
        },
        right: {
            dishId: 'dish-2',
            owner: {id: 'user-3', displayName: 'nonna', avatarUrl: null},
            rating: 1571,
            ratingChange: -14,
            wins: 29,
            losses: 21,
            winRate: 29 / 50,
        },
    };
}
