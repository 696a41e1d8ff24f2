import {focusManager, onlineManager, QueryCache, QueryClient} from '@tanstack/react-query';
import {AppState} from 'react-native';

import {ApiError} from '../../entities/ApiError';
import type {NetworkStatus} from '../../platform/NetworkStatus';
import {MAX_CACHE_AGE_MS} from './queryPersistence';

export function connectQueriesToDevice(network: NetworkStatus): void {
    onlineManager.setEventListener(setOnline => network.subscribe(setOnline));
    focusManager.setEventListener(setFocused => {
        const subscription = AppState.addEventListener('change', status => setFocused(status === 'active'));
        return () => subscription.remove();
    });
}

export function createQueryClient(): QueryClient {
    const queryCache = new QueryCache({
        onError(error, query) {
            // Content that was deleted, hidden or blocked must not stay readable from the cache.
            if (error instanceof ApiError && (error.statusCode === 403 || error.statusCode === 404)) {
                query.setState({data: undefined});
            }
        },
    });

    // With networkMode 'always', a request fails at once while offline instead of pausing, so screens show an error
    // with Retry and no vote or post is sent later without the user's knowledge.
    return new QueryClient({
        queryCache,
        defaultOptions: {
            queries: {networkMode: 'always', retry: false, refetchOnReconnect: 'always', gcTime: MAX_CACHE_AGE_MS},
            mutations: {networkMode: 'always'},
        },
    });
}
