import {readFile} from 'node:fs/promises';

import {darkColors, lightColors, type ThemeColors} from '../../src/styles/colors';
import {writePng} from './writePng';

const ICON_SIZE_POINTS = 24;
const ICON_NAMES = [
    'bell',
    'chart-no-axes-column',
    'chef-hat',
    'chevron-left',
    'circle-plus',
    'compass',
    'ellipsis',
    'message-circle',
    'share',
    'swords',
    'trophy',
    'x',
];
const UNREAD_ICON_NAMES = ['bell', 'message-circle'];

function readLucideSvg(name: string): Promise<string> {
    return readFile(`node_modules/lucide-static/icons/${name}.svg`, 'utf8');
}

/** The bars can tint an icon with only one color, so both colors are drawn in, once for each color scheme. */
function addUnreadDot(svg: string, colors: ThemeColors): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 24 24">
        <mask id="ring"><rect width="24" height="24" fill="white"/><circle cx="19" cy="5" r="6.5"/></mask>
        <g mask="url(#ring)" color="${colors.text}">${svg}</g>
        <circle cx="19" cy="5" r="4.5" fill="${colors.primary}"/>
    </svg>`;
}

async function writeScales(name: string, svg: string): Promise<void> {
    await writePng(`assets/icons/${name}.png`, svg, ICON_SIZE_POINTS);
    await writePng(`assets/icons/${name}@2x.png`, svg, ICON_SIZE_POINTS * 2);
    await writePng(`assets/icons/${name}@3x.png`, svg, ICON_SIZE_POINTS * 3);
}

export async function writeBarIcons(): Promise<void> {
    for (const name of ICON_NAMES) {
        await writeScales(name, await readLucideSvg(name));
    }
    for (const name of UNREAD_ICON_NAMES) {
        const svg = await readLucideSvg(name);
        await writeScales(`${name}-unread-light`, addUnreadDot(svg, lightColors));
        await writeScales(`${name}-unread-dark`, addUnreadDot(svg, darkColors));
    }
}
