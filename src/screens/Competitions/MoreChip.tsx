import type {ReactElement} from 'react';

import {Chip} from '../../components/Chip';
import type {PagedQuery} from '../../services/query/usePagedQuery';

/** Ends a horizontal list that has further pages. */
export function MoreChip({query}: {query: PagedQuery<unknown>}): ReactElement | null {
    return query.hasNextPage ? <Chip label="More" isDisabled={query.isFetching} onPress={query.fetchNextPage} /> : null;
}
