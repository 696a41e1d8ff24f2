import type {ComponentType} from 'react';
import type {Options} from 'react-native-navigation';

export interface ScreenNode {
    id: string;
    name: string;
    Component: ComponentType<{componentId: string}>;
    passProps?: object;
}

export interface StackNode {
    id: string;
    screens: ScreenNode[];
}

export interface LayoutState {
    /** The stack of each tab, or the only stack of a root without tabs. */
    rootStacks: StackNode[];
    hasTabs: boolean;
    selectedTabIndex: number;
    /** A tab mounts when it is first selected, and then stays mounted. */
    mountedTabIndexes: number[];
    modals: StackNode[];
    overlays: ScreenNode[];
    /** The options of each screen and stack, including the defaults. */
    optionsById: Record<string, Options>;
}

export const EMPTY_LAYOUT: LayoutState = {
    rootStacks: [],
    hasTabs: false,
    selectedTabIndex: 0,
    mountedTabIndexes: [0],
    modals: [],
    overlays: [],
    optionsById: {},
};

function isPlainObject(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Merges as the library does: objects recursively, while an array replaces the earlier one. */
export function mergeDeep<Value>(base: Value, override: Value | undefined): Value {
    if (!isPlainObject(base) || !isPlainObject(override)) {
        return override ?? base;
    }
    const mergedEntries = Object.entries(override).map(([key, value]) => [key, mergeDeep(base[key], value)]);
    return {...base, ...Object.fromEntries(mergedEntries)};
}

export function containsComponent(stack: StackNode, componentId: string): boolean {
    return stack.id === componentId || stack.screens.some(screen => screen.id === componentId);
}
