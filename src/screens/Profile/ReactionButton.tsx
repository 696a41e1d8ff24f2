import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import type {VoteHistoryItem} from '../../entities/History';
import {REACTION_PRESETS, REACTION_TYPES} from '../../entities/Reaction';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useSetReaction} from '../../services/reactions/useReactions';

export function ReactionButton({item: {winner, ownReaction}}: {item: VoteHistoryItem}): ReactElement {
    const {showActionSheet, showError} = useOverlays();
    const isOffline = useIsOffline();
    const mutation = useSetReaction(winner.id, showError);
    const preset = ownReaction && REACTION_PRESETS[ownReaction];

    function showPresets(): void {
        const presetActions = REACTION_TYPES.map(type => ({
            ...REACTION_PRESETS[type],
            onPress: () => mutation.mutate(type),
        }));
        const removeAction = {title: 'Take it back', icon: 'undo-2', onPress: () => mutation.mutate(null)} as const;
        showActionSheet({
            title: `An anonymous compliment for ${winner.title}`,
            actions: preset ? [...presetActions, removeAction] : presetActions,
        });
    }

    return (
        <Button
            title={preset?.title ?? 'Give a compliment'}
            label={
                preset ? `Your compliment for ${winner.title}: ${preset.title}` : `Give a compliment to ${winner.title}`
            }
            icon={preset?.icon ?? 'heart'}
            variant={preset ? 'tonal' : 'secondary'}
            isCompact
            isLoading={mutation.isPending}
            isDisabled={isOffline}
            onPress={showPresets}
        />
    );
}
