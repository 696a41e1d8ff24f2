import {Divider} from '@rneui/themed';
import {Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement} from 'react';
import {Card} from './Card';

/** A card of divided rows. In a virtualized list, use `RowGroupItem` or the `grouped` layout of `PagedList`. */
export function RowGroup({children}: PropsWithChildren): ReactElement {
    const rows = Children.toArray(children).filter(isValidElement);

    return (
        <Card isPadded={false}>
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <Divider width={1} />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}
