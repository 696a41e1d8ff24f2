import {createRootLayout} from './navigation/layouts';
import {createDefaultOptions} from './navigation/options';
import {registerOverlay} from './navigation/Overlay';
import {registerUserTitle} from './navigation/UserTitle';
import type {Platform} from './platform/Platform';
import {registerScreens} from './screens/registerScreens';
import {createServices} from './services/Services';

export function startApp(platform: Platform): void {
    const {navigator} = platform;
    const services = createServices(platform);
    const {session} = services;
    let isLaunched = false;

    function showRoot(): void {
        void navigator.setRoot({root: createRootLayout(session.store.getState().status)});
    }

    function replaceRoot(): void {
        void navigator.dismissAllOverlays();
        void navigator.dismissAllModals();
        showRoot();
    }

    registerScreens(services);
    registerOverlay(services);
    registerUserTitle(navigator);

    // Android repeats this event when it recreates the activity while the JavaScript context lives on.
    navigator.events().registerAppLaunchedListener(() => {
        navigator.setDefaultOptions(createDefaultOptions());
        showRoot();
        if (!isLaunched) {
            isLaunched = true;
            session.store.subscribe((state, previousState) => {
                if (state.status !== previousState.status) {
                    replaceRoot();
                }
            });
            void session.restore();
        }
    });
}
