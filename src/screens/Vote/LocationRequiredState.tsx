import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {useLocationAction} from '../Profile/useLocationAction';

export function LocationRequiredState(): ReactElement {
    const locationAction = useLocationAction();

    return (
        <EmptyState
            icon="map-pin"
            title="Where do you cook?"
            message="Choose your city to judge and compete in your region. Other cooks never see the city itself."
            action={locationAction}
        />
    );
}
