import type {ReactElement} from 'react';

import type {ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {NextMatchup} from '../../entities/Matchup';
import {useVotePool} from '../../services/votes/useVotePool';
import {REGIONAL_POOL, WORLDWIDE_POOL} from '../../services/votes/VotePoolSelection';
import {formatTime} from '../../utils/dates';
import {usePostDishAction} from '../Dishes/usePostDishAction';
import {EXHAUSTED_POOL_TITLE, ExhaustedCompetitionState, ExhaustedPoolState} from './ExhaustedPoolState';

interface Props {
    dailyLimit: NextMatchup['dailyLimit'];
}

export function NoMatchupState({dailyLimit}: Props): ReactElement {
    const {pool} = useVotePool();
    const postAction: ButtonProps = {...usePostDishAction(), icon: 'camera'};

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
