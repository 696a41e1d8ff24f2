import {useEffectEvent, useLayoutEffect} from 'react';

import {usePlatform} from '../platform/PlatformContext';

type ComponentEvent = {type: 'appear' | 'disappear'} | {type: 'buttonPress'; buttonId: string};

/** Subscribes to a screen's native events. */
export function useComponentListener(componentId: string, listener: (event: ComponentEvent) => void): void {
    const {navigator} = usePlatform();
    const notifyListener = useEffectEvent(listener);

    useLayoutEffect(() => {
        const subscription = navigator.events().registerComponentListener(
            {
                componentDidAppear: () => notifyListener({type: 'appear'}),
                componentDidDisappear: () => notifyListener({type: 'disappear'}),
                navigationButtonPressed: ({buttonId}) => notifyListener({type: 'buttonPress', buttonId}),
            },
            componentId,
        );
        return () => subscription.remove();
    }, [navigator, componentId]);
}
