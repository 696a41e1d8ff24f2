import {type ReactElement, useEffect} from 'react';
import {Platform} from 'react-native';
import {useStore} from 'zustand';

import {Notice} from '../../components/Notice';
import {isUpdateSuggested} from '../../entities/AppRelease';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {usePlatform} from '../../platform/PlatformContext';
import {useNotificationPreferences} from '../../services/notifications/useNotificationPreferences';
import {useAppRelease} from '../../services/release/useAppRelease';
import {useAccount} from '../../services/ServicesContext';

export function UpdateBanner(): ReactElement | null {
    const {device, links} = usePlatform();
    const {updateReminder} = useAccount().services;
    const release = useAppRelease().data;
    const preferences = useNotificationPreferences().data;
    const isScreenVisible = useIsScreenVisible();
    const isBannerVisible = useStore(updateReminder.store, state => state.isVisible);
    const isRelevant = preferences?.updateReminder && release && isUpdateSuggested(device.appVersion, release);

    useEffect(() => {
        if (isRelevant && isScreenVisible) {
            updateReminder.showIfDue();
        }
    }, [isRelevant, isScreenVisible, updateReminder]);

    if (!isRelevant || !isBannerVisible) {
        return null;
    }
    const storeUrl = Platform.OS === 'ios' ? release.iosStoreUrl : release.androidStoreUrl;
    return (
        <Notice
            icon="circle-arrow-up"
            message="A new version of Cloche is ready."
            action={storeUrl === null ? undefined : {title: 'Update', onPress: () => links.openUrl(storeUrl)}}
            onDismiss={() => updateReminder.dismissReminder()}
        />
    );
}
