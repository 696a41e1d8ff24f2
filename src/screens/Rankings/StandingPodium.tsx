import type {ReactElement} from 'react';

import {Podium, type PodiumEntry} from '../../components/Podium';
import {RankMovement} from '../../components/RankMovement';
import {Text} from '../../components/Text';
import {describeStanding, getStandingId, type Standing} from '../../entities/Standing';
import {ProvisionalMark} from './ProvisionalMark';
import {useStandingNavigation} from './useStandingNavigation';

export function StandingPodium({standings}: {standings: Standing[]}): ReactElement {
    const openStanding = useStandingNavigation();

    function toEntry(standing: Standing): PodiumEntry {
        const {rank, rating, movement, isFinal, isProvisional, dish, chef} = standing;
        return {
            key: getStandingId(standing),
            rank,
            label: describeStanding(standing),
            ...(dish ? {title: dish.title, media: dish.media} : {title: chef.displayName, user: chef}),
            detail: (
                <>
                    {isProvisional && <ProvisionalMark />}
                    <Text variant="caption" color="textMuted">
                        {rating}
                    </Text>
                    {!isFinal && <RankMovement movement={movement} />}
                </>
            ),
            onPress: () => openStanding(standing),
        };
    }

    return <Podium entries={standings.map(toEntry)} />;
}
