import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {useIsOffline} from '../../platform/useIsOffline';
import {useLocationPicker} from '../Profile/useLocationPicker';

export function LocationRequiredState(): ReactElement {
    const {openLocationPicker, isSaving} = useLocationPicker();
    const isOffline = useIsOffline();

    return (
        <EmptyState
            icon="map-pin"
            title="Where do you cook?"
            message="Choose your city to judge and compete in your region. Other cooks never see the city itself."
            action={{title: 'Choose a city', isLoading: isSaving, isDisabled: isOffline, onPress: openLocationPicker}}
        />
    );
}
