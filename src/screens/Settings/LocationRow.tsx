import type {ReactElement} from 'react';

import {ListRow} from '../../components/ListRow';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {useUpdateCurrentUser} from '../../services/users/useUpdateCurrentUser';
import {useLocationPicker} from '../Profile/useLocationPicker';

export function LocationRow(): ReactElement {
    const {cityName, region} = useCurrentUser();
    const {openLocationPicker, isSaving} = useLocationPicker();
    const {requestConfirmation, showActionSheet, showError} = useOverlays();
    const updateCurrentUser = useUpdateCurrentUser();
    const isOffline = useIsOffline();

    async function removeLocation(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: 'Remove your location?',
            message: "You and your dishes leave the regional league, and you won't see what's cooking nearby.",
            confirmTitle: 'Remove location',
            isDestructive: true,
        });
        if (isConfirmed) {
            updateCurrentUser.mutate({cityId: null}, {onError: showError});
        }
    }

    function showLocationActions(): void {
        showActionSheet({
            title: 'Other cooks see your region, never your city.',
            actions: [
                {title: 'Change city', icon: 'map-pin', onPress: openLocationPicker},
                {title: 'Remove location', icon: 'map-pin-off', isDestructive: true, onPress: removeLocation},
            ],
        });
    }

    return (
        <ListRow
            icon="map-pin"
            title="Saved location"
            subtitle={region ? `${cityName}, ${region.name}` : 'Not set'}
            hasChevron
            isDisabled={isOffline || isSaving || updateCurrentUser.isPending}
            onPress={region ? showLocationActions : openLocationPicker}
        />
    );
}
