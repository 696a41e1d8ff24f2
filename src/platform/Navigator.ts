import type {EventsRegistry, EventSubscription, Navigation} from 'react-native-navigation';

interface NavigatorEvents extends Pick<EventsRegistry, 'registerComponentListener'> {
    registerAppLaunchedListener(listener: () => void): EventSubscription;
}

/** The subset of react-native-navigation's `Navigation` object that the app uses. */
export interface Navigator extends Pick<
    typeof Navigation,
    | 'setDefaultOptions'
    | 'setRoot'
    | 'mergeOptions'
    | 'push'
    | 'pop'
    | 'popToRoot'
    | 'showModal'
    | 'dismissModal'
    | 'dismissAllModals'
    | 'showOverlay'
    | 'dismissOverlay'
    | 'dismissAllOverlays'
> {
    registerComponent(...parameters: Parameters<typeof Navigation.registerComponent>): void;
    events(): NavigatorEvents;
}
