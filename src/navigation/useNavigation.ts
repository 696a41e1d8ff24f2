import {useMemo} from 'react';
import {Keyboard} from 'react-native';

import type {Navigator} from '../platform/Navigator';
import {usePlatform} from '../platform/PlatformContext';
import {createModalLayout, createPushLayout, getTabStackId, TABS_LAYOUT_ID} from './layouts';
import type {Route} from './routes';
import {type ScreenInstance, useScreenInstance} from './ScreenContext';
import {type TabName, TABS} from './tabs';

interface ScreenNavigation {
    push(...route: Route): void;
    /** On the first screen of a modal, dismisses the modal. */
    pop(): void;
    showModal(...route: Route): void;
    dismissModal(): void;
    /** Dismisses this modal, and pushes the route onto the stack beneath it. */
    dismissModalAndPush(...route: Route): void;
    /** Dismisses all modals and shows the tab's first screen. */
    selectTab(name: TabName): void;
}

function createScreenNavigation(navigator: Navigator, screen: ScreenInstance): ScreenNavigation {
    const {componentId, presenterId, isModalRoot} = screen;
    let isOpeningScreen = false;

    /** Ignores the second tap of a double tap, which would open the screen twice. */
    async function openScreen(runCommand: () => Promise<string>): Promise<void> {
        if (isOpeningScreen) {
            return;
        }
        isOpeningScreen = true;
        Keyboard.dismiss();
        try {
            await runCommand();
        } finally {
            isOpeningScreen = false;
        }
    }

    return {
        push: (...route) => openScreen(() => navigator.push(componentId, createPushLayout(route, presenterId))),
        pop: () => (isModalRoot ? navigator.dismissModal(componentId) : navigator.pop(componentId)),
        showModal: (...route) => openScreen(() => navigator.showModal(createModalLayout(route, componentId))),
        dismissModal: () => navigator.dismissModal(componentId),
        async dismissModalAndPush(...route) {
            if (presenterId === undefined) {
                throw new Error(`component ${componentId} is not in a modal`);
            }
            await navigator.dismissModal(componentId);
            await navigator.push(presenterId, createPushLayout(route));
        },
        selectTab(name) {
            const currentTabIndex = TABS.findIndex(tab => tab.name === name);
            void navigator.dismissAllModals();
            void navigator.popToRoot(getTabStackId(name));
            navigator.mergeOptions(TABS_LAYOUT_ID, {bottomTabs: {currentTabIndex}});
        },
    };
}

export function useNavigation(): ScreenNavigation {
    const {navigator} = usePlatform();
    const screen = useScreenInstance();
    return useMemo(() => createScreenNavigation(navigator, screen), [navigator, screen]);
}
