import {readFile} from 'node:fs/promises';

import {writePng} from './writePng';

const ICON_SIZE_POINTS = 24;
const ICON_NAMES = [
    'bell',
    'bookmark',
    'chart-no-axes-column',
    'chef-hat',
    'chevron-left',
    'circle-plus',
    'compass',
    'ellipsis',
    'message-circle',
    'plus',
    'settings',
    'share',
    'swords',
    'trophy',
    'x',
];
const UNREAD_ICON_NAMES = ['bell', 'message-circle'];

function readLucideSvg(name: string): Promise<string> {
    return readFile(`node_modules/lucide-static/icons/${name}.svg`, 'utf8');
}

/** The bars tint an icon with one color, so a transparent ring separates the dot from the outline. */
function addUnreadDot(svg: string): string {
    return `<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24" viewBox="0 0 24 24">
        <mask id="ring"><rect width="24" height="24" fill="white"/><circle cx="19" cy="5" r="6.5"/></mask>
        <g mask="url(#ring)">${svg}</g>
        <circle cx="19" cy="5" r="4.5"/>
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
        await writeScales(`${name}-unread`, addUnreadDot(await readLucideSvg(name)));
    }
}
