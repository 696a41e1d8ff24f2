import {getErrorMessage} from '../../entities/ErrorMessage';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import type {City} from '../../services/cities/searchCities';
import {useUpdateCurrentUser} from '../../services/users/useUpdateCurrentUser';

interface LocationPicker {
    openLocationPicker(): void;
    isSaving: boolean;
}

/** Opens the city picker, and saves the chosen city as the current user's location. */
export function useLocationPicker(): LocationPicker {
    const navigation = useNavigation();
    const {requestConfirmation, showToast} = useOverlays();
    const {mutateAsync: updateCurrentUser, isPending} = useUpdateCurrentUser();

    async function saveLocation(city: City): Promise<void> {
        try {
            await updateCurrentUser({cityId: city.id});
            showToast(`Location set to ${city.name}`);
        } catch (error) {
            const shouldRetry = await requestConfirmation({
                title: "Couldn't save your location",
                message: getErrorMessage(error),
                confirmTitle: 'Retry',
            });
            if (shouldRetry) {
                await saveLocation(city);
            }
        }
    }

    return {
        openLocationPicker: () => navigation.showModal('Profile/CityPicker', {onSelect: saveLocation}),
        isSaving: isPending,
    };
}
