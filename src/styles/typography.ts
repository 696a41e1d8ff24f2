import type {TextStyle} from 'react-native';

export const headingFontFamily = 'Fraunces-SemiBold';

export const typography = {
    display: {fontFamily: headingFontFamily, fontSize: 32, lineHeight: 37},
    title: {fontFamily: headingFontFamily, fontSize: 24, lineHeight: 29},
    heading: {fontFamily: headingFontFamily, fontSize: 18, lineHeight: 22},
    subheading: {fontFamily: headingFontFamily, fontSize: 15, lineHeight: 18},
    body: {fontSize: 15, lineHeight: 21},
    bodyStrong: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
    caption: {fontSize: 13, lineHeight: 18},
    captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
    badge: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
    overline: {fontSize: 11, lineHeight: 14, fontWeight: '600', letterSpacing: 0.6, textTransform: 'uppercase'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
