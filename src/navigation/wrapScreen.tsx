import {type ReactElement, useState} from 'react';

import type {Services} from '../services/Services';
import {AlertBanner} from './AlertBanner';
import type {LayoutProps} from './layouts';
import {RootProviders} from './RootProviders';
import type {ScreenComponent} from './routes';
import {ScreenHost} from './ScreenHost';

interface Props extends LayoutProps {
    componentId: string;
}

/** Gives a screen its providers, and its route parameters as props. */
export function wrapScreen(Screen: ScreenComponent<object>, services: Services): ScreenComponent<Props> {
    function WrappedScreen({componentId, presenterId, isModalRoot, params}: Props): ReactElement {
        const [isSignedIn] = useState(() => services.session.store.getState().status === 'signedIn');
        return (
            <RootProviders services={services}>
                <ScreenHost componentId={componentId} presenterId={presenterId} isModalRoot={isModalRoot}>
                    <Screen {...params} />
                    {isSignedIn && <AlertBanner />}
                </ScreenHost>
            </RootProviders>
        );
    }
    WrappedScreen.options = Screen.options;
    return WrappedScreen;
}
