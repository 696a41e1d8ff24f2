import type {ReactElement} from 'react';

import {EmptyState, type EmptyStateProps} from '../components/EmptyState';
import {useNavigation} from './useNavigation';

/** Replaces the content of a screen whose subject was deleted, hidden or blocked, and leads back. */
export function UnavailableState(props: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>): ReactElement {
    const navigation = useNavigation();

    return <EmptyState {...props} action={{title: 'Go back', variant: 'secondary', onPress: navigation.pop}} />;
}
