import type {ButtonProps} from '../../components/Button';
import {useIsOffline} from '../../platform/useIsOffline';
import {useLocationPicker} from './useLocationPicker';

/** The next step from an empty state that needs the user's city. */
export function useLocationAction(): ButtonProps {
    const {openLocationPicker, isSaving} = useLocationPicker();
    const isOffline = useIsOffline();

    return {title: 'Choose a city', isLoading: isSaving, isDisabled: isOffline, onPress: openLocationPicker};
}
