import {type ReactNode, type Ref, useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {AccessibilityInfo, Dimensions, StyleSheet, Text, TextInput, type TextProps} from 'react-native';
import {createStore, useStore} from 'zustand';

/** The shape of a component that `forwardRef` returns. */
interface ForwardRefComponent {
    render(props: TextProps, ref: Ref<HTMLElement>): ReactNode;
}

const fontScaleStore = createStore(() => 1);

function scaleTextStyle(props: TextProps, fontScale: number): TextProps['style'] {
    const {allowFontScaling = true, maxFontSizeMultiplier, style} = props;
    const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
    const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};
    return [
        style,
        fontSize !== undefined && {fontSize: fontSize * multiplier},
        lineHeight !== undefined && {lineHeight: lineHeight * multiplier},
    ];
}

/** `adjustsFontSizeToFit` for a single line. */
function shrinkToFit(element: HTMLElement, fontSize: number, minimumFontScale = 0): void {
    element.style.fontSize = `${fontSize}px`;
    if (element.scrollWidth > element.clientWidth) {
        const fittingScale = (element.clientWidth - 1) / (element.scrollWidth + 1);
        element.style.fontSize = `${fontSize * Math.max(fittingScale, minimumFontScale)}px`;
    }
}

function addFontScaling(component: ForwardRefComponent): void {
    const renderUnscaled = component.render;

    function useScaledText(props: TextProps, ref: Ref<HTMLElement>): ReactNode {
        const style = scaleTextStyle(props, useStore(fontScaleStore));
        const elementRef = useRef<HTMLElement>(null);
        useImperativeHandle(ref, () => elementRef.current!);

        useLayoutEffect(() => {
            if (!props.adjustsFontSizeToFit) {
                return undefined;
            }
            const fitText = (): void =>
                shrinkToFit(elementRef.current!, StyleSheet.flatten(style)!.fontSize!, props.minimumFontScale);
            fitText();
            window.addEventListener('resize', fitText);
            return () => window.removeEventListener('resize', fitText);
        });

        return renderUnscaled({...props, style}, elementRef);
    }

    component.render = useScaledText;
}

export function setFontScale(fontScale: number): void {
    fontScaleStore.setState(fontScale);
    // A resize is the only event on which react-native-web notifies the listeners of `Dimensions`.
    window.visualViewport?.dispatchEvent(new Event('resize'));
}

/**
 * react-native-web ignores the text size setting, and always reports a screen reader. This gives it a phone's behavior.
 * Call it before the first render.
 */
export function simulateAccessibility(): void {
    addFontScaling(Text as unknown as ForwardRefComponent);
    addFontScaling(TextInput as unknown as ForwardRefComponent);
    // The first read replaces the window's dimensions, and would discard an earlier `fontScale`.
    Dimensions.get('window');
    Dimensions.addEventListener('change', dimensions => {
        dimensions.window.fontScale = fontScaleStore.getState();
    });
    AccessibilityInfo.isScreenReaderEnabled = async () => false;
}
