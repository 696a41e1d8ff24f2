import type {ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {SuspensionNotice} from './SuspensionNotice';

/** Tells the signed-in user about a moderator's decision on their account, if there is one. */
export function AccountStatusNotice(): ReactElement {
    const {status, isProfileHidden} = useCurrentUser();

    if (status === 'active' && isProfileHidden) {
        return (
            <Notice
                tone="warning"
                icon="eye-off"
                title="Profile hidden by a moderator"
                message="Other members can't see your name, avatar or bio. Edit them, then contact Support in Settings."
            />
        );
    }
    return <SuspensionNotice />;
}
