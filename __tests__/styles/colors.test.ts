import {avatarColors, darkColors, lightColors} from '../../src/styles/colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = ['text', 'textMuted', 'primary', 'positive', 'negative'] as const;
const SURFACE_COLORS = ['background', 'surface', 'surfaceMuted', 'primaryMuted'] as const;
const COLOR_PAIRS = [
    ...TEXT_COLORS.flatMap(text => SURFACE_COLORS.map(surface => [text, surface] as const)),
    ['onPrimary', 'primary'],
    ['onAccent', 'accent'],
] as const;

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor: string) {
    const [red, green, blue] = [1, 3, 5]
        .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
        .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(...hexColors: [string, string]) {
    const luminances = hexColors.map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
    ['light', lightColors],
    ['dark', darkColors],
])('gives every text color the WCAG AA contrast on its surfaces in the %s theme', (_, colors) => {
    const failingPairs = COLOR_PAIRS.filter(
        ([text, surface]) => calculateContrastRatio(colors[text], colors[surface]) < MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
});

test('gives the initial the WCAG AA contrast on every avatar color', () => {
    const failingColors = avatarColors.filter(
        color => calculateContrastRatio(lightColors.onMedia, color) < MIN_CONTRAST_RATIO,
    );

    expect(failingColors).toEqual([]);
});
