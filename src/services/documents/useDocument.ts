import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {DocumentContent, DocumentName} from '../../entities/Document';
import {unwrapData} from '../api/apiClient';
import {queryKeys} from '../query/queryKeys';
import {useApi} from '../ServicesContext';

export function useDocument(name: DocumentName): UseQueryResult<DocumentContent> {
    const api = useApi();
    return useQuery({
        queryKey: [...queryKeys.documents, name],
        queryFn: () => unwrapData(api.GET(`/documents/${name}`)),
        meta: {persist: true},
    });
}
