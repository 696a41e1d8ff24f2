import type {Document} from './documents.schemas.js';

export function createPrivacyNotice(supportEmail: string): Document {
    return {
        title: 'Privacy notice',
        sections: [
            {
                heading: 'What we keep',
                body: 'Your email address, display name, avatar and bio, and the city that you choose. What you post and do here: dishes, photos, videos, recipes, votes, entries, follows, blocks, reports and messages. If you sign in with another provider, the id that it gives your account.',
            },
            {
                heading: 'What we use it for',
                body: 'To run Cloche: signing you in, pairing and ranking dishes, delivering messages and alerts, and keeping the community safe. There are no ads, and we never sell your data or track you across other apps.',
            },
            {
                heading: 'What other members see',
                body: 'Your profile, dishes, results, follows and region, and roughly how near you are (within 10, 50 or 200 km). They never see your email address, your city or how you voted. Anyone with a shared link sees the picture and title of that dish.',
            },
            {
                heading: 'Your location',
                body: "Cloche never reads your phone's location. We remove location and camera details from every photo and video before anyone can see it.",
            },
            {
                heading: 'Moderation',
                body: 'Moderators see a message only if its recipient reports it. Nobody is told who reported or blocked them. Software checks names, bios, dishes and photos for abuse and copies, and a person decides what happens. Three reports hide a dish until that decision.',
            },
            {
                heading: 'Who else handles data',
                body: "Our email provider delivers your sign-in codes. Firebase Crashlytics receives crash reports with your account's id and details of your device. Our server logs record IP addresses to protect against abuse.",
            },
            {
                heading: 'Deleting your account',
                body: 'Choose Delete account in Settings, or use the deletion page on our website. Everything disappears at once and is erased within 30 days. Your votes stay counted, without your name. If the account was suspended, we keep a scrambled form of its email address so that the suspension stays.',
            },
            {
                heading: 'Your rights',
                body: `To get a copy of your data, correct it or object, write to ${supportEmail}.`,
            },
        ],
    };
}
