import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {queryKeys} from '../query/queryKeys';
import type {CityList} from './CityList';
import {loadCityList} from './loadCityList';

export function useCityList(): UseQueryResult<CityList> {
    return useQuery({queryKey: queryKeys.cityList, queryFn: loadCityList, staleTime: 'static'});
}
