import type {ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import {containsDisplayName} from '../../entities/DishText';
import {useCurrentUser} from '../../services/users/useCurrentUser';

export function DisplayNameWarning({text}: {text: string}): ReactElement | null {
    const {displayName} = useCurrentUser();

    if (displayName === null || !containsDisplayName(text, displayName)) {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon="eye"
            message="This mentions your name, so judges could tell whose dish it is before they vote."
        />
    );
}
