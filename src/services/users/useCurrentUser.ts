import {useQuery} from '@tanstack/react-query';

import type {CurrentUser} from '../../entities/User';
import {useAccount} from '../ServicesContext';
import {createCurrentUserQuery} from './currentUserQuery';

/** The signed-in user. It is loaded before any signed-in screen appears, offline too. */
export function useCurrentUser(): CurrentUser {
    const {api, services} = useAccount();
    return useQuery(createCurrentUserQuery(api)).data ?? services.currentUser.getUser();
}
