import type {ReactElement} from 'react';

import type {ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {NextMatchup} from '../../entities/Matchup';
import {useNavigation} from '../../navigation/useNavigation';
import {useIsOffline} from '../../platform/useIsOffline';
import {useVotePool} from '../../services/votes/useVotePool';
import {REGIONAL_POOL, WORLDWIDE_POOL} from '../../services/votes/VotePoolSelection';
import {formatTime} from '../../utils/dates';
import {EXHAUSTED_POOL_TITLE, ExhaustedCompetitionState, ExhaustedPoolState} from './ExhaustedPoolState';

interface Props {
    dailyLimit: NextMatchup['dailyLimit'];
}

export function NoMatchupState({dailyLimit}: Props): ReactElement {
    const {pool} = useVotePool();
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const postAction: ButtonProps = {
        title: 'Post a dish',
        icon: 'camera',
        isDisabled: isOffline,
        onPress: () => navigation.showModal('Dishes/PostDish'),
    };

    if (dailyLimit.isReached) {
        return (
            <EmptyState
                icon="moon-star"
                title={`That's your ${dailyLimit.maxCount} for today`}
                message={`Thanks for judging. You can vote again at ${formatTime(dailyLimit.resetsAt)}.`}
                action={postAction}
            />
        );
    }

    if (pool.id !== WORLDWIDE_POOL.id) {
        return pool.id === REGIONAL_POOL.id ? <ExhaustedPoolState /> : <ExhaustedCompetitionState pool={pool} />;
    }

    return (
        <EmptyState
            title={EXHAUSTED_POOL_TITLE}
            message="New dishes arrive all day. Until then, put one of your own on the table."
            action={postAction}
        />
    );
}
