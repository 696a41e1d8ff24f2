import type {ComponentProvider} from 'react-native';
import type {Layout, LayoutRoot, NavigationComponentListener, Options} from 'react-native-navigation';
import {createStore} from 'zustand/vanilla';

import type {Navigator} from '../../../src/platform/Navigator';
import {
    containsComponent,
    EMPTY_LAYOUT,
    type LayoutState,
    mergeDeep,
    type ScreenNode,
    type StackNode,
} from './layoutState';

/** Keeps react-native-navigation's layout objects in a store, which `Device` draws. */
export class FakeNavigator implements Navigator {
    readonly store = createStore<LayoutState>(() => EMPTY_LAYOUT);
    private readonly providers = new Map<string, ComponentProvider>();
    private readonly subscriptions = new Set<{componentId: string; listener: NavigationComponentListener}>();
    private defaultOptions: Options = {};
    private nodeCount = 0;

    registerComponent(name: string | number, provider: ComponentProvider): void {
        this.providers.set(String(name), provider);
    }

    getComponent(name: string): ReturnType<ComponentProvider> {
        const provider = this.providers.get(name);
        if (provider === undefined) {
            throw new Error(`component ${name} is not registered`);
        }
        return provider();
    }

    events(): ReturnType<Navigator['events']> {
        return {
            registerAppLaunchedListener: listener => {
                const timer = setTimeout(listener);
                return {remove: () => clearTimeout(timer)};
            },
            registerComponentListener: (listener, componentId) => {
                const subscription = {componentId, listener};
                this.subscriptions.add(subscription);
                return {remove: () => this.subscriptions.delete(subscription)};
            },
        };
    }

    setDefaultOptions(options: Options): void {
        this.defaultOptions = options;
    }

    mergeOptions(componentId: string, options: Options): void {
        const tabIndex = options.bottomTabs?.currentTabIndex;
        if (tabIndex !== undefined) {
            this.selectTab(tabIndex);
        }
        // A title component replaces the title text, as in the native bars.
        const update = options.topBar?.title?.component ? mergeDeep(options, {topBar: {title: {text: ''}}}) : options;
        this.store.setState(({optionsById}) => ({
            optionsById: {...optionsById, [componentId]: mergeDeep(optionsById[componentId], update)},
        }));
    }

    async setRoot({root}: LayoutRoot): Promise<string> {
        const rootStacks = (root.bottomTabs?.children ?? [root]).map(layout => this.createStack(layout));
        this.store.setState({rootStacks, hasTabs: 'bottomTabs' in root, selectedTabIndex: 0, mountedTabIndexes: [0]});
        return rootStacks[0].id;
    }

    async push<Props>(componentId: string, layout: Layout<Props>): Promise<string> {
        const screen = this.createScreen(layout);
        this.updateStack(componentId, screens => [...screens, screen]);
        return screen.id;
    }

    async pop(componentId: string): Promise<string> {
        this.updateStack(componentId, screens => screens.filter(({id}, index) => index === 0 || id !== componentId));
        return componentId;
    }

    async popToRoot(componentId: string): Promise<string> {
        this.updateStack(componentId, screens => screens.slice(0, 1));
        return componentId;
    }

    async showModal<Props>(layout: Layout<Props>): Promise<string> {
        const modal = this.createStack(layout);
        this.store.setState(({modals}) => ({modals: [...modals, modal]}));
        return modal.id;
    }

    async dismissModal(componentId: string): Promise<string> {
        const {modals} = this.store.getState();
        if (!modals.some(modal => containsComponent(modal, componentId))) {
            throw new Error(`component ${componentId} is not in a modal`);
        }
        this.store.setState({modals: modals.filter(modal => !containsComponent(modal, componentId))});
        return componentId;
    }

    async dismissAllModals(): Promise<string> {
        this.store.setState({modals: []});
        return '';
    }

    async showOverlay<Props>(layout: Layout<Props>): Promise<string> {
        const overlay = this.createScreen(layout);
        this.store.setState(({overlays}) => ({overlays: [...overlays, overlay]}));
        return overlay.id;
    }

    async dismissOverlay(componentId: string): Promise<string> {
        this.store.setState(({overlays}) => ({overlays: overlays.filter(({id}) => id !== componentId)}));
        return componentId;
    }

    async dismissAllOverlays(): Promise<string> {
        this.store.setState({overlays: []});
        return '';
    }

    selectTab(index: number): void {
        this.store.setState(({mountedTabIndexes}) => ({
            selectedTabIndex: index,
            mountedTabIndexes: [...new Set([...mountedTabIndexes, index])],
        }));
    }

    pressButton(componentId: string, buttonId: string): void {
        this.notifyListeners(componentId, listener => listener.navigationButtonPressed?.({componentId, buttonId}));
    }

    pressBackButton(componentId: string): void {
        this.pressButton(componentId, 'RNN.back');
        if (this.store.getState().optionsById[componentId].topBar?.backButton?.popStackOnPress !== false) {
            void this.pop(componentId);
        }
    }

    notifyVisibility({id, name}: ScreenNode, isVisible: boolean): void {
        const event = {componentId: id, componentName: name, componentType: 'Component' as const};
        this.notifyListeners(id, listener =>
            isVisible ? listener.componentDidAppear?.(event) : listener.componentDidDisappear?.(event),
        );
    }

    private notifyListeners(
        componentId: string,
        notifyListener: (listener: NavigationComponentListener) => void,
    ): void {
        [...this.subscriptions]
            .filter(subscription => subscription.componentId === componentId)
            .forEach(({listener}) => notifyListener(listener));
    }

    private createScreen<Props>({component}: Layout<Props>): ScreenNode {
        if (component === undefined) {
            throw new Error('the preview draws only components as screens');
        }
        const name = String(component.name);
        const Component: ScreenNode['Component'] & {options?: Options} = this.getComponent(name);
        const id = component.id ?? `Component${++this.nodeCount}`;
        this.mergeOptions(id, mergeDeep(mergeDeep(this.defaultOptions, Component.options), component.options));
        return {id, name, Component, passProps: component.passProps as object | undefined};
    }

    private createStack<Props>({stack}: Layout<Props>): StackNode {
        if (stack?.children === undefined) {
            throw new Error('the preview draws only stacks as roots, tabs and modals');
        }
        const id = stack.id ?? `Stack${++this.nodeCount}`;
        this.mergeOptions(id, mergeDeep(this.defaultOptions, stack.options));
        return {id, screens: stack.children.map(layout => this.createScreen(layout))};
    }

    private updateStack(componentId: string, updateScreens: (screens: ScreenNode[]) => ScreenNode[]): void {
        const updateIfMatching = (stack: StackNode): StackNode =>
            containsComponent(stack, componentId) ? {...stack, screens: updateScreens(stack.screens)} : stack;
        this.store.setState(({rootStacks, modals}) => ({
            rootStacks: rootStacks.map(updateIfMatching),
            modals: modals.map(updateIfMatching),
        }));
    }
}
