import type {ReactElement} from 'react';

import {QueryView} from '../../components/QueryView';
import {RowGroup} from '../../components/RowGroup';
import {RowsSkeleton} from '../../components/Skeleton';
import {SwitchRow} from '../../components/SwitchRow';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {
    useNotificationPreferences,
    usePendingToggleChanges,
    useUpdateNotificationPreferences,
} from '../../services/notifications/useNotificationPreferences';

const TOGGLES = [
    {name: 'firstVote', icon: 'swords', title: 'First vote on a dish'},
    {name: 'rankChange', icon: 'trending-up', title: 'Competition rank change'},
    {name: 'follower', icon: 'user-plus', title: 'New follower'},
    {name: 'message', icon: 'message-circle', title: 'New message'},
    {name: 'competition', icon: 'trophy', title: 'Competition start and end'},
    {name: 'updateReminder', icon: 'circle-arrow-up', title: 'Update reminder'},
] as const;

export function NotificationToggles(): ReactElement {
    const query = useNotificationPreferences();
    const {mutateAsync: updatePreferences} = useUpdateNotificationPreferences();
    const pendingChanges = usePendingToggleChanges();
    const {showError} = useOverlays();
    const isOffline = useIsOffline();

    return (
        <QueryView query={query} skeleton={<RowsSkeleton count={TOGGLES.length} />} isCompact>
            {preferences => (
                <RowGroup>
                    {TOGGLES.map(({name, icon, title}) => (
                        <SwitchRow
                            key={name}
                            icon={icon}
                            title={title}
                            isOn={pendingChanges[name] ?? preferences[name]}
                            isDisabled={isOffline}
                            onChange={isOn => updatePreferences({[name]: isOn}).catch(showError)}
                        />
                    ))}
                </RowGroup>
            )}
        </QueryView>
    );
}
