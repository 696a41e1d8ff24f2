import {useEffect} from 'react';
import type {ImageRequireSource} from 'react-native';
import type {OptionsTopBar, OptionsTopBarButton} from 'react-native-navigation';

import {usePlatform} from '../platform/PlatformContext';
import {getBarColor} from './options';
import {useScreenInstance} from './ScreenContext';
import {useComponentListener} from './useComponentListener';

export interface TopBarButton {
    id: string;
    /** The accessibility label, and the visible text of a button without an icon. */
    label: string;
    /** One of `barIcons`. */
    icon?: ImageRequireSource;
    /** Keeps the icon's own colors instead of tinting it. */
    isMulticolor?: boolean;
    isPrimary?: boolean;
    isDisabled?: boolean;
    onPress(): void;
}

interface TopBar {
    title?: string;
    /** The trailing buttons, from left to right. */
    buttons?: TopBarButton[];
}

function createButtonOptions(button: TopBarButton): OptionsTopBarButton {
    const {id, label, icon, isMulticolor = false, isPrimary, isDisabled} = button;
    return {
        id,
        testID: id,
        accessibilityLabel: label,
        enabled: !isDisabled,
        showAsAction: 'always',
        ...(icon === undefined ? {text: label, allCaps: false} : {icon, disableIconTint: isMulticolor}),
        ...(isPrimary && {color: getBarColor('primary')}),
    };
}

/** Sets the native top bar's title and buttons. The arguments need no memoization. */
export function useTopBar({title, buttons}: TopBar): void {
    const {navigator} = usePlatform();
    const {componentId} = useScreenInstance();
    // The library lists right buttons from the screen's edge inward.
    const topBar: OptionsTopBar = {
        title: title === undefined ? undefined : {text: title},
        rightButtons: buttons?.map(createButtonOptions).reverse(),
    };
    // Comparing by value keeps a render from rebuilding the native buttons.
    const serializedTopBar = JSON.stringify(topBar);

    useEffect(() => {
        navigator.mergeOptions(componentId, {topBar: JSON.parse(serializedTopBar)});
    }, [navigator, componentId, serializedTopBar]);

    useComponentListener(componentId, event => {
        if (event.type === 'buttonPress') {
            buttons?.find(button => button.id === event.buttonId)?.onPress();
        }
    });
}
