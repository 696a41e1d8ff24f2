import type {Document} from './documents.schemas.js';

export function createSupportGuide(supportEmail: string): Document {
    return {
        title: 'Support',
        sections: [
            {heading: 'Contact us', body: `Write to ${supportEmail}, from the address that you sign in with.`},
            {
                heading: 'Report or block someone',
                body: 'Open the menu on a dish, profile or conversation, or hold a message. The other member is never told who reported or blocked them.',
            },
            {
                heading: 'Appeal a decision',
                body: 'If we hid your dish or profile, or suspended your account, and you think that was a mistake, write to us. Every decision can be reversed.',
            },
        ],
    };
}
