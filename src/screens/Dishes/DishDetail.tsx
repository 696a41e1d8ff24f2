import type {ReactElement} from 'react';

import {QueryView} from '../../components/QueryView';
import {ScrollScreen} from '../../components/ScrollScreen';
import {CardSkeleton, RowsSkeleton} from '../../components/Skeleton';
import {hasErrorCode} from '../../entities/ApiError';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {UnavailableState} from '../../navigation/UnavailableState';
import {useDish} from '../../services/dishes/useDish';
import {useRefetchActiveQueries} from '../../services/query/useRefetchActiveQueries';
import {DishSections} from './DishSections';
import {useDishTopBar} from './useDishTopBar';

export default function DishDetail({dishId}: ScreenProps<'Dishes/DishDetail'>): ReactElement {
    const refetchActiveQueries = useRefetchActiveQueries();
    const query = useDish(dishId);
    useDishTopBar(dishId, query.data);

    if (hasErrorCode(query.error, 'not_found')) {
        return (
            <ScrollScreen>
                <UnavailableState title="This dish isn't available" message="It may have been deleted or taken down." />
            </ScrollScreen>
        );
    }

    const skeleton = (
        <>
            <CardSkeleton />
            <RowsSkeleton count={3} />
        </>
    );

    return (
        <ScrollScreen onRefresh={refetchActiveQueries}>
            <QueryView query={query} skeleton={skeleton}>
                {dish => <DishSections dish={dish} />}
            </QueryView>
        </ScrollScreen>
    );
}

DishDetail.options = createScreenOptions();
