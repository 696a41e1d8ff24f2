import {type TopBarButton, useTopBar} from './useTopBar';

/** Shows the buttons that all tabs share, to the right of the tab's own. */
export function useTabTopBar(ownButtons: TopBarButton[] = []): void {
    useTopBar({
        buttons: [...ownButtons],
    });
}
