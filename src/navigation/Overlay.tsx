import {type ReactElement, type ReactNode, useCallback, useEffect, useRef} from 'react';
import {BackHandler, Keyboard, Platform} from 'react-native';

import type {Navigator} from '../platform/Navigator';
import {usePlatform} from '../platform/PlatformContext';
import type {Services} from '../services/Services';
import {ServicesProvider} from '../services/ServicesContext';
import {AppThemeProvider} from '../styles/AppThemeProvider';

interface OverlayContent {
    /** A modal overlay blocks the screen beneath it, and Android's back gesture dismisses it. */
    isModal: boolean;
    renderContent(dismissOverlay: () => void): ReactNode;
    onDismiss?(): void;
}

interface Props extends OverlayContent {
    componentId: string;
}

const OVERLAY_COMPONENT_NAME = 'Overlay';

function Overlay({componentId, isModal, renderContent, onDismiss}: Props): ReactNode {
    const {navigator} = usePlatform();
    const isDismissedRef = useRef(false);

    const dismissOverlay = useCallback(() => {
        if (!isDismissedRef.current) {
            isDismissedRef.current = true;
            void navigator.dismissOverlay(componentId);
        }
    }, [navigator, componentId]);

    useEffect(() => onDismiss, [onDismiss]);

    useEffect(() => {
        if (!isModal || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            dismissOverlay();
            return true;
        });
        return () => subscription.remove();
    }, [isModal, dismissOverlay]);

    return renderContent(dismissOverlay);
}

export function registerOverlay(services: Services): void {
    const {navigator, views} = services.platform;

    // The gesture and keyboard providers are omitted: their full-screen views would intercept touches beside a toast.
    function OverlayRoot(props: Props): ReactElement {
        return (
            <ServicesProvider services={services}>
                <AppThemeProvider>
                    <views.SafeAreaProvider pointerEvents="box-none">
                        <Overlay {...props} />
                    </views.SafeAreaProvider>
                </AppThemeProvider>
            </ServicesProvider>
        );
    }
    navigator.registerComponent(OVERLAY_COMPONENT_NAME, () => OverlayRoot);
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
