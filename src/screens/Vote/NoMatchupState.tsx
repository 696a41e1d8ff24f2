import type {ReactElement} from 'react';

import type {ButtonProps} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {NextMatchup} from '../../entities/Matchup';
import {useNavigation} from '../../navigation/useNavigation';
import {useIsOffline} from '../../platform/useIsOffline';
import {useVotePool} from '../../services/votes/useVotePool';
import {WORLDWIDE_POOL} from '../../services/votes/VotePoolSelection';
import {formatTime} from '../../utils/dates';

interface Props {
    dailyLimit: NextMatchup['dailyLimit'];
}

const EXHAUSTED_POOL_TITLE = "You've judged everything for now";

export function NoMatchupState({dailyLimit}: Props): ReactElement {
    const {pool, selectPool} = useVotePool();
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
        return (
            <EmptyState
                title={EXHAUSTED_POOL_TITLE}
                message="There's no new pair here yet. See what the rest of the world is cooking."
                action={{title: 'Judge worldwide', icon: 'globe', onPress: () => selectPool(WORLDWIDE_POOL)}}
            />
        );
    }

    return (
        <EmptyState
            title={EXHAUSTED_POOL_TITLE}
            message="New dishes arrive all day. Until then, put one of your own on the table."
            action={postAction}
        />
    );
}
