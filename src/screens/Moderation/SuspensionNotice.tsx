import type {ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import {useNavigation} from '../../navigation/useNavigation';
import {useCurrentUser} from '../../services/users/useCurrentUser';

/** Renders nothing unless the signed-in user is suspended. */
export function SuspensionNotice(): ReactElement | null {
    const navigation = useNavigation();
    const {status, suspensionReason} = useCurrentUser();

    if (status !== 'suspended') {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon="ban"
            title="Account suspended"
            message={`You can't post, vote or send messages. Reason: ${suspensionReason}`}
            action={{title: 'Appeal', onPress: () => navigation.push('Auth/Document', {name: 'support'})}}
        />
    );
}
