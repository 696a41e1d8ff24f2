import type {ReactElement} from 'react';

import {ChipRow} from '../../components/ChipRow';
import {useAwards} from '../../services/competitions/useEntries';
import {AwardBadge} from './AwardBadge';
import {MoreChip} from './MoreChip';

export function AwardList({userId}: {userId: string}): ReactElement | null {
    const query = useAwards(userId);
    if (!query.data?.length) {
        return null;
    }
    return (
        <ChipRow>
            {query.data.map(entry => (
                <AwardBadge key={entry.id} entry={entry} />
            ))}
            <MoreChip query={query} />
        </ChipRow>
    );
}
