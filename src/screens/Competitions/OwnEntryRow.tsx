import type {ReactElement} from 'react';

import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {describeDisqualification, describeEntryRank, type Entry, getEntryTitle} from '../../entities/Entry';
import {useNavigation} from '../../navigation/useNavigation';
import {EntryThumbnail} from './EntryThumbnail';

export function OwnEntryRow({entry, entryCount}: {entry: Entry; entryCount: number}): ReactElement {
    const navigation = useNavigation();
    const {dish} = entry;
    if (entry.status === 'disqualified') {
        return <Notice tone="warning" title="Your entry was disqualified" message={describeDisqualification(entry)} />;
    }
    return (
        <RowGroup>
            <ListRow
                isHighlighted
                leading={<EntryThumbnail entry={entry} />}
                title={getEntryTitle(entry)}
                subtitle={`Your entry · ${describeEntryRank(entry, entryCount)}`}
                hasChevron={dish !== null}
                onPress={dish ? () => navigation.push('Dishes/DishDetail', {dishId: dish.id}) : undefined}
            />
        </RowGroup>
    );
}
