import type {Layout, Options, OptionsModalPresentationStyle} from 'react-native-navigation';

import {barIcons} from '../../assets/icons';
import type {SessionState} from '../services/session/Session';
import type {Route} from './routes';
import {type TabName, TABS} from './tabs';

export const TABS_LAYOUT_ID = 'tabs';
export const CLOSE_BUTTON_ID = 'close';

/** The props that a layout passes to the screen wrapper. */
export interface LayoutProps {
    params?: object;
    /** Inside a modal: the component id of the screen that showed it. */
    presenterId?: string;
    isModalRoot?: boolean;
}

export function getTabStackId(tabName: TabName): string {
    return `tab.${tabName}`;
}

function createScreenLayout([name, params]: Route, props?: LayoutProps, options?: Options): Layout<LayoutProps> {
    return {component: {name, passProps: {params, ...props}, options}};
}

function createStackLayout(route: Route): Layout {
    return {stack: {children: [createScreenLayout(route)]}};
}

function createTabsLayout(): Layout {
    const children = TABS.map(({name, routeName, icon}) => ({
        stack: {
            id: getTabStackId(name),
            children: [createScreenLayout([routeName])],
            options: {bottomTab: {text: name, icon, testID: getTabStackId(name)}},
        },
    }));
    // Android does not read this option from the default options.
    const options: Options = {hardwareBackButton: {bottomTabsOnPress: 'first'}};
    return {bottomTabs: {id: TABS_LAYOUT_ID, children, options}};
}

export function createRootLayout(status: SessionState['status']): Layout {
    switch (status) {
        case 'restoring':
        case 'restoreFailed':
            return createStackLayout(['Auth/Launch']);
        case 'signedOut':
            return createStackLayout(['Auth/SignIn']);
        case 'profileRequired':
            return createStackLayout(['Auth/ProfileSetup']);
        case 'signedIn':
            return createTabsLayout();
    }
}

export function createPushLayout(route: Route, presenterId?: string): Layout {
    return createScreenLayout(route, {presenterId}, {bottomTabs: {visible: false}});
}

export function createModalLayout(route: Route, presenterId: string): Layout {
    const closeButton = {id: CLOSE_BUTTON_ID, testID: CLOSE_BUTTON_ID, icon: barIcons.x, accessibilityLabel: 'Close'};
    return {
        stack: {
            children: [
                createScreenLayout(route, {presenterId, isModalRoot: true}, {topBar: {leftButtons: [closeButton]}}),
            ],
            // Unlike a sheet, a full-screen modal cannot be swiped away with unsaved input, and the screen beneath it
            // receives a disappear event.
            options: {modalPresentationStyle: 'fullScreen' as OptionsModalPresentationStyle},
        },
    };
}
