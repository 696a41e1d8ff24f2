import type {Color} from 'react-native-navigation';

/** Converts a navigation color to CSS. A `{light, dark}` pair follows the color scheme, as it does on the phone. */
export function resolveColor(color: Color | undefined): string | undefined {
    if (typeof color === 'object' && color !== null && 'light' in color) {
        return `light-dark(${String(color.light)}, ${String(color.dark)})`;
    }
    return typeof color === 'string' ? color : undefined;
}
