import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import type {NewReport} from '../../entities/Report';
import {useApi} from '../ServicesContext';

export function useCreateReport(): UseMutationResult<unknown, Error, NewReport> {
    const api = useApi();
    return useMutation({mutationFn: body => api.POST('/reports', {body})});
}
