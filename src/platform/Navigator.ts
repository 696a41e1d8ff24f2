import type {Navigation} from 'react-native-navigation';

type NavigationEvents = ReturnType<typeof Navigation.events>;

export type NavigatorEvents = Pick<
    NavigationEvents,
    | 'registerAppLaunchedListener'
    | 'registerComponentListener'
    | 'registerComponentDidAppearListener'
    | 'registerComponentDidDisappearListener'
    | 'registerNavigationButtonPressedListener'
>;

/** The subset of react-native-navigation's `Navigation` object that the app uses. */
export interface Navigator extends Pick<
    typeof Navigation,
    | 'registerComponent'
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
> {
    events(): NavigatorEvents;
}
