import {type ReactElement, type ReactNode, useCallback, useEffect, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {Navigator} from '../platform/Navigator';
import {usePlatform} from '../platform/PlatformContext';
import type {Services} from '../services/Services';
import {RootProviders} from './RootProviders';

interface OverlayContent {
    /** A modal overlay blocks the screen and bars beneath it, for touches and for screen readers. */
    isModal: boolean;
    renderContent(dismissOverlay: () => void): ReactNode;
    onDismiss?(): void;
}

interface Props extends OverlayContent {
    componentId: string;
}

const OVERLAY_COMPONENT_NAME = 'Overlay';

const styles = StyleSheet.create({
    modalRoot: {flex: 1},
    // An overlay intercepts the touches inside its root view, so a passive one draws above a root of zero height.
    passiveRoot: {position: 'absolute', right: 0, bottom: 0, left: 0, height: 0, pointerEvents: 'none'},
    passiveContent: {position: 'absolute', right: 0, bottom: 0, left: 0, height: 400},
});

function Overlay({componentId, renderContent, onDismiss}: Props): ReactNode {
    const {navigator} = usePlatform();
    const isDismissedRef = useRef(false);

    const dismissOverlay = useCallback(() => {
        if (!isDismissedRef.current) {
            isDismissedRef.current = true;
            void navigator.dismissOverlay(componentId);
        }
    }, [navigator, componentId]);

    useEffect(() => onDismiss, [onDismiss]);

    return renderContent(dismissOverlay);
}

export function registerOverlay(services: Services): void {
    function OverlayRoot(props: Props): ReactElement {
        return (
            <View collapsable={false} style={props.isModal ? styles.modalRoot : styles.passiveRoot}>
                <View style={props.isModal ? styles.modalRoot : styles.passiveContent}>
                    <RootProviders services={services}>
                        <Overlay {...props} />
                    </RootProviders>
                </View>
            </View>
        );
    }
    services.platform.navigator.registerComponent(OVERLAY_COMPONENT_NAME, () => OverlayRoot);
}

/** Draws content above all screens, bars and modals. */
export function showOverlay(navigator: Navigator, content: OverlayContent): void {
    if (content.isModal) {
        Keyboard.dismiss();
    }
    void navigator.showOverlay({
        component: {
            name: OVERLAY_COMPONENT_NAME,
            passProps: content,
            options: {
                layout: {backgroundColor: 'transparent', componentBackgroundColor: 'transparent'},
                overlay: {interceptTouchOutside: content.isModal},
            },
        },
    });
}
