const lightSchemeColors = {
    background: '#FBF6EE',
    surface: '#FFFFFF',
    surfaceMuted: '#F2EADD',
    border: '#E5DACA',
    text: '#231A14',
    textMuted: '#6B5D51',
    primary: '#BF3617',
    onPrimary: '#FFFFFF',
    primaryMuted: '#FBE6DD',
    positive: '#276B43',
    negative: '#A8282F',
};

const darkSchemeColors: typeof lightSchemeColors = {
    background: '#16110E',
    surface: '#231C17',
    surfaceMuted: '#2F261F',
    border: '#3D3229',
    text: '#F7EFE4',
    textMuted: '#B5A697',
    primary: '#FF8360',
    onPrimary: '#2A0F06',
    primaryMuted: '#3F2117',
    positive: '#74CE98',
    negative: '#FF8F8F',
};

/** Badges and content drawn over photos are identical in both color schemes. */
const sharedColors = {
    accent: '#F4B63F',
    onAccent: '#231A14',
    onMedia: '#FFFFFF',
    mediaBackground: '#0D0A08',
    scrim: 'rgba(13, 10, 8, 0.62)',
};

export const lightColors = {...lightSchemeColors, ...sharedColors};
export const darkColors = {...darkSchemeColors, ...sharedColors};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

/** Gradient stops, top to bottom, that keep `onMedia` text legible over a white photo. */
export const mediaGradientColors = ['rgba(13, 10, 8, 0)', 'rgba(13, 10, 8, 0.55)', 'rgba(13, 10, 8, 0.85)'];

/** Avatar backgrounds. Each has a contrast ratio of at least 4.5:1 with `onMedia`. */
export const avatarColors = ['#BF3617', '#8F6212', '#276B43', '#2B6695', '#7A4489', '#A8325E', '#1F6B6E'];
