import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useStore} from 'zustand';

import type {FakeNavigator} from './FakeNavigator';
import type {ScreenNode, StackNode} from './layoutState';
import {MountedComponent} from './MountedComponent';
import {resolveColor} from './resolveColor';
import {StatusBar} from './StatusBar';
import {TabBar} from './TabBar';
import {TopBar} from './TopBar';

interface Props {
    navigator: FakeNavigator;
}

const MIN_NOTCHED_HEIGHT = 750;
const NOTCHED_INSETS = {top: 47, bottom: 34};
const CLASSIC_INSETS = {top: 20, bottom: 0};

/** Draws the navigator's layout as a phone would. Covered screens stay mounted, but are invisible and inert. */
export function Device({navigator}: Props): ReactElement {
    const layout = useStore(navigator.store);
    const {rootStacks, hasTabs, selectedTabIndex, mountedTabIndexes, modals, overlays, optionsById} = layout;
    const insets = useWindowDimensions().height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : CLASSIC_INSETS;
    const topScreen = (modals.at(-1) ?? rootStacks.at(selectedTabIndex))?.screens.at(-1);
    const isBlocked = overlays.some(({id}) => optionsById[id].overlay?.interceptTouchOutside);

    function renderScreen(stack: StackNode, screen: ScreenNode): ReactElement {
        const {topBar = {}, bottomTabs, layout: layoutOptions} = optionsById[screen.id];
        const isVisible = screen === topScreen;
        const titleName = topBar.title?.component?.name;
        const hasTopBar = topBar.visible !== false;
        const hasTabBar = hasTabs && rootStacks.includes(stack) && bottomTabs?.visible !== false;
        const style = {
            background: resolveColor(layoutOptions?.backgroundColor),
            paddingTop: hasTopBar ? insets.top : 0,
        };

        return (
            <div
                key={screen.id}
                className={isVisible ? 'layer' : 'layer covered'}
                data-testid={isVisible ? 'visible-screen' : undefined}
                data-screen={screen.name}
                inert={!isVisible || isBlocked}
                aria-hidden={!isVisible || isBlocked}
                style={style}>
                {hasTopBar && (
                    <TopBar
                        options={topBar}
                        TitleComponent={titleName === undefined ? undefined : navigator.getComponent(titleName)}
                        hasBackButton={screen !== stack.screens[0]}
                        onBackPress={() => navigator.pressBackButton(screen.id)}
                        onButtonPress={buttonId => navigator.pressButton(screen.id, buttonId)}
                    />
                )}
                <main className="screen-content">
                    <MountedComponent
                        navigator={navigator}
                        screen={screen}
                        isVisible={isVisible}
                        topInset={hasTopBar ? 0 : insets.top}
                        bottomInset={hasTabBar ? 0 : insets.bottom}
                    />
                </main>
                {hasTabBar && (
                    <TabBar
                        tabOptions={rootStacks.map(({id}) => optionsById[id])}
                        selectedIndex={selectedTabIndex}
                        bottomInset={insets.bottom}
                        onSelect={index => navigator.selectTab(index)}
                    />
                )}
            </div>
        );
    }

    const mountedStacks = [...rootStacks.filter((_stack, index) => mountedTabIndexes.includes(index)), ...modals];

    return (
        <div className="device">
            {mountedStacks.flatMap(stack => stack.screens.map(screen => renderScreen(stack, screen)))}
            {overlays.map(overlay => (
                <div key={overlay.id} className="layer overlay" data-testid="overlay">
                    <MountedComponent
                        navigator={navigator}
                        screen={overlay}
                        isVisible
                        topInset={insets.top}
                        bottomInset={insets.bottom}
                    />
                </div>
            ))}
            <StatusBar options={topScreen && optionsById[topScreen.id].statusBar} height={insets.top} />
        </div>
    );
}
