import type {DiscoverResult, DiscoverSource} from '../../entities/DiscoverResult';
import {type ApiClient, unwrapData} from '../api/apiClient';
import type {Page} from '../api/pages';
import {queryKeys} from '../query/queryKeys';
import {type PagedQuery, usePagedQuery} from '../query/usePagedQuery';
import {useApi} from '../ServicesContext';

function fetchResults(api: ApiClient, source: DiscoverSource, cursor?: string): Promise<Page<DiscoverResult>> {
    const {subject} = source;
    switch (source.type) {
        case 'nearby':
            return unwrapData(api.GET('/discover', {params: {query: {subject, km: source.km, cursor}}}));
        case 'search':
            return unwrapData(api.GET('/discover/search', {params: {query: {subject, q: source.text, cursor}}}));
        case 'following':
            return unwrapData(api.GET('/discover/following', {params: {query: {cursor}}}));
    }
}

export function useDiscoverResults(source: DiscoverSource): PagedQuery<DiscoverResult> {
    const api = useApi();
    return usePagedQuery({
        queryKey: [...queryKeys.discover, source],
        fetchPage: cursor => fetchResults(api, source, cursor),
        // Each typed prefix is a query of its own, which is not worth keeping.
        ...(source.type === 'search' && {gcTime: 0}),
    });
}
