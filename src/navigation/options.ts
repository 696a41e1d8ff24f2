import type {Color, Options, OptionsTopBarBackButton} from 'react-native-navigation';

import {barIcons} from '../../assets/icons';
import {type ColorName, darkColors, lightColors} from '../styles/colors';
import {headingFontFamily, typography} from '../styles/typography';

interface ScreenOptions {
    title?: string;
    /** A tab's first screen has a larger title. */
    isTabRoot?: boolean;
    hasTopBar?: boolean;
    /** Black bars and background in both color schemes, for the camera and full-screen media. */
    isImmersive?: boolean;
}

/** The native bars switch between the two values when the system's color scheme changes. */
export function getBarColor(name: ColorName): Color {
    return {light: lightColors[name], dark: darkColors[name]};
}

function createColorOptions(backgroundName: ColorName, foregroundName: ColorName): Options {
    const backgroundColor = getBarColor(backgroundName);
    const color = getBarColor(foregroundName);
    return {
        layout: {backgroundColor, componentBackgroundColor: backgroundColor},
        // Without a `style`, iOS follows the color scheme and Android picks the contrast to `backgroundColor`.
        statusBar: {backgroundColor},
        navigationBar: {backgroundColor},
        topBar: {
            background: {color: backgroundColor},
            title: {color},
            backButton: {color},
            leftButtonColor: color,
            rightButtonColor: color,
        },
    };
}

export function createBackButtonOptions(): OptionsTopBarBackButton {
    return {icon: barIcons.chevronLeft, color: getBarColor('text'), showTitle: false, accessibilityLabel: 'Back'};
}

export function createDefaultOptions(): Options {
    const {layout, topBar, statusBar, navigationBar} = createColorOptions('background', 'text');
    return {
        statusBar,
        // Screens apply the bottom inset themselves. Android would otherwise add it twice on a screen pushed in a tab.
        navigationBar: {...navigationBar, drawBehind: true},
        layout: {...layout, orientation: ['portrait']},
        topBar: {
            ...topBar,
            noBorder: true,
            elevation: 0,
            title: {...topBar?.title, fontFamily: headingFontFamily, fontSize: typography.heading.fontSize},
            backButton: createBackButtonOptions(),
            rightButtonDisabledColor: getBarColor('textMuted'),
        },
        bottomTabs: {
            backgroundColor: getBarColor('surface'),
            borderColor: getBarColor('border'),
            titleDisplayMode: 'alwaysShow',
            tabsAttachMode: 'onSwitchToTab',
        },
        bottomTab: {
            iconColor: getBarColor('textMuted'),
            textColor: getBarColor('textMuted'),
            selectedIconColor: getBarColor('primary'),
            selectedTextColor: getBarColor('primary'),
            fontSize: typography.overline.fontSize,
            selectedFontSize: typography.overline.fontSize,
            fontWeight: typography.overline.fontWeight,
        },
    };
}

/** Creates a screen's static options. Use `useTopBar` for a title that depends on data, and for buttons. */
export function createScreenOptions({title, isTabRoot, hasTopBar = true, isImmersive}: ScreenOptions = {}): Options {
    const colorOptions = isImmersive ? createColorOptions('mediaBackground', 'onMedia') : {};
    const {fontSize} = isTabRoot ? typography.title : typography.heading;
    return {
        ...colorOptions,
        ...(isImmersive && {statusBar: {...colorOptions.statusBar, style: 'light'}}),
        topBar: {
            ...colorOptions.topBar,
            visible: hasTopBar,
            title: {...colorOptions.topBar?.title, text: title, fontSize},
        },
    };
}
