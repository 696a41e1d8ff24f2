import type {ReactElement} from 'react';
import type {DishSummary} from '../entities/Dish';
import {DishThumbnail} from './DishThumbnail';
import {ListRow, type ListRowProps} from './ListRow';

interface Props extends Omit<ListRowProps, 'title' | 'icon'> {
    dish: Pick<DishSummary, 'title' | 'media'>;
}

/** `leading`, such as a rank, precedes the thumbnail. */
export function DishRow({dish, leading, ...rowProps}: Props): ReactElement {
    return (
        <ListRow
            title={dish.title}
            leading={
                <>
                    {leading}
                    <DishThumbnail media={dish.media} />
                </>
            }
            {...rowProps}
        />
    );
}
