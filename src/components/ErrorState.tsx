import type {ReactElement} from 'react';
import {getErrorMessage} from '../entities/ErrorMessage';
import {EmptyState} from './EmptyState';

interface Props {
    error: unknown;
    onRetry: () => void;
    isCompact?: boolean;
}

export function ErrorState({error, onRetry, isCompact}: Props): ReactElement {
    return (
        <EmptyState
            icon="cloud-alert"
            title="That didn't load"
            message={getErrorMessage(error)}
            action={{title: 'Retry', icon: 'rotate-cw', onPress: onRetry}}
            isCompact={isCompact}
        />
    );
}
