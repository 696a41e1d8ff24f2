import type {ReactElement} from 'react';

import {Screen} from '../../components/Screen';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useTopBar} from '../../navigation/useTopBar';
import {DiscoverResultList} from './DiscoverResultList';

export default function AllResults({title, source}: ScreenProps<'Discover/AllResults'>): ReactElement {
    useTopBar({title});

    return (
        <Screen>
            <DiscoverResultList source={source} />
        </Screen>
    );
}

AllResults.options = createScreenOptions();
