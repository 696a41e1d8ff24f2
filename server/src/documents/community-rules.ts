import type {Document} from './documents.schemas.js';

export function createCommunityRules(supportEmail: string): Document {
    return {
        title: 'Community rules',
        sections: [
            {
                heading: 'Post what you cooked',
                body: 'Share food that you made yourself, in photos and videos that you took. No restaurant plates, stock photos or generated pictures.',
            },
            {
                heading: 'Keep it blind',
                body: 'Leave your name, handle and logo out of titles, stories and pictures, so that judges can vote on the food alone.',
            },
            {
                heading: 'Vote fairly',
                body: "Use one account and pick the dish you'd rather eat. Don't trade, buy or automate votes.",
            },
            {
                heading: 'Be kind',
                body: 'There is no tolerance for harassment, hate, threats, sexual content or spam, in dishes, profiles or messages.',
            },
            {
                heading: 'Tell us when something is wrong',
                body: 'You can report any dish, member or message, and block anyone. Moderators hide content and suspend accounts that break these rules.',
            },
            {heading: 'Questions and appeals', body: `Write to ${supportEmail}.`},
        ],
    };
}
