import interLatinExtendedUrl from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2?url';
import interLatinUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2?url';
import lucideUrl from '@react-native-vector-icons/lucide/fonts/Lucide.ttf?url';

import frauncesUrl from '../../assets/fonts/Fraunces-SemiBold.ttf?url';
import {headingFontFamily} from '../../src/styles/typography';

/** The first name in react-native-web's system font stack that a page can define. Apple devices use their own font. */
const SYSTEM_FONT_FAMILY = 'Segoe UI';

export async function loadFonts(): Promise<void> {
    const fonts = [
        new FontFace(SYSTEM_FONT_FAMILY, `url(${interLatinExtendedUrl})`, {weight: '100 900'}),
        new FontFace(SYSTEM_FONT_FAMILY, `url(${interLatinUrl})`, {weight: '100 900'}),
        new FontFace(headingFontFamily, `url(${frauncesUrl})`, {weight: '100 900'}),
        new FontFace('Lucide', `url(${lucideUrl})`),
    ];
    await Promise.all(fonts.map(async font => document.fonts.add(await font.load())));
}
