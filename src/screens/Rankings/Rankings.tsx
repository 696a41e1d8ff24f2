import {type ReactElement, useState} from 'react';

import {Screen} from '../../components/Screen';
import {createScreenOptions} from '../../navigation/options';
import {useTabTopBar} from '../../navigation/useTabTopBar';
import {formatTimeOrDate} from '../../utils/dates';
import {RankingsContent} from './RankingsContent';
import {RankingsControls, type RankingsSelection} from './RankingsControls';

export default function Rankings(): ReactElement {
    const [selection, setSelection] = useState<RankingsSelection>({league: 'worldwide', view: 'dish'});
    const [updatedAtMs, setUpdatedAtMs] = useState(0);
    useTabTopBar();

    const offlineDetail =
        updatedAtMs > 0 ? `standings from ${formatTimeOrDate(new Date(updatedAtMs).toISOString())}` : undefined;

    return (
        <Screen offlineDetail={offlineDetail}>
            <RankingsControls selection={selection} onChange={setSelection} />
            <RankingsContent selection={selection} onUpdate={setUpdatedAtMs} />
        </Screen>
    );
}

Rankings.options = createScreenOptions({title: 'Rankings', isTabRoot: true});
