import {readFileSync} from 'node:fs';

import {darkColors, lightColors} from '../../src/styles/colors';
import {writePng} from './writePng';

const IOS_DIRECTORY = 'ios/Cloche/Images.xcassets';
const IOS_ICON_SIZE_PIXELS = 1024;
const IOS_SCALES = [2, 3];
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_LEGACY_ICON_SIZE_POINTS = 48;
const ANDROID_ADAPTIVE_ICON_SIZE_POINTS = 108;
const LAUNCH_LOGO_SIZE_POINTS = 96;
const ICON_LOGO_PERCENT = 72;
/** Launchers mask an adaptive icon, and guarantee only the central 66 of its 108 points. */
const ADAPTIVE_ICON_LOGO_PERCENT = 46;

function drawLogo(color: string, sizePercent: number): string {
    const offset = (100 - sizePercent) / 2;
    return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" color="${color}">
        <svg x="${offset}" y="${offset}" width="${sizePercent}" height="${sizePercent}">
            ${readFileSync('assets/images/logo.svg', 'utf8')}
        </svg>
    </svg>`;
}

const icon = drawLogo(lightColors.background, ICON_LOGO_PERCENT);
const darkIcon = drawLogo(darkColors.primary, ICON_LOGO_PERCENT);
const adaptiveIcon = drawLogo(lightColors.background, ADAPTIVE_ICON_LOGO_PERCENT);
const launchLogo = drawLogo(lightColors.primary, 100);
const darkLaunchLogo = drawLogo(darkColors.primary, 100);

export async function writeIosIcons(): Promise<void> {
    const iconDirectory = `${IOS_DIRECTORY}/AppIcon.appiconset`;
    await writePng(`${iconDirectory}/icon.png`, icon, IOS_ICON_SIZE_PIXELS, lightColors.primary);
    await writePng(`${iconDirectory}/icon-dark.png`, darkIcon, IOS_ICON_SIZE_PIXELS);
    for (const scale of IOS_SCALES) {
        const logoSize = LAUNCH_LOGO_SIZE_POINTS * scale;
        await writePng(`${IOS_DIRECTORY}/LaunchLogo.imageset/logo@${scale}x.png`, launchLogo, logoSize);
        await writePng(`${IOS_DIRECTORY}/LaunchLogo.imageset/logo-dark@${scale}x.png`, darkLaunchLogo, logoSize);
    }
}

export async function writeAndroidIcons(): Promise<void> {
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
        const iconDirectory = `${ANDROID_DIRECTORY}/mipmap-${density}`;
        const legacySize = ANDROID_LEGACY_ICON_SIZE_POINTS * scale;
        const adaptiveSize = ANDROID_ADAPTIVE_ICON_SIZE_POINTS * scale;
        const logoSize = LAUNCH_LOGO_SIZE_POINTS * scale;
        await writePng(`${iconDirectory}/ic_launcher.png`, icon, legacySize, lightColors.primary);
        await writePng(`${iconDirectory}/ic_launcher_foreground.png`, adaptiveIcon, adaptiveSize);
        await writePng(`${ANDROID_DIRECTORY}/drawable-${density}/launch_logo.png`, launchLogo, logoSize);
        await writePng(`${ANDROID_DIRECTORY}/drawable-night-${density}/launch_logo.png`, darkLaunchLogo, logoSize);
    }
}
