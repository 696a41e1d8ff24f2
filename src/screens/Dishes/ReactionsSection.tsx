import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {SectionFallback} from '../../components/SectionFallback';
import {SectionHeader} from '../../components/SectionHeader';
import {Skeleton, SkeletonBlock} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {applyOwnReaction, type DishReactions} from '../../entities/Reaction';
import {useOverlays} from '../../navigation/useOverlays';
import {useDishReactions, useSetReaction} from '../../services/reactions/useReactions';
import {spacing} from '../../styles/metrics';
import {ReactionTile} from './ReactionTile';

interface Props {
    dishId: string;
    isOwner: boolean;
}

const styles = StyleSheet.create({
    tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

function ReactionTotals({dishId, isOwner, reactions}: Props & {reactions: DishReactions}): ReactElement {
    const {showError} = useOverlays();
    const mutation = useSetReaction(dishId, showError);
    const {totals, ownReaction, isPickedByViewer} = mutation.isPending
        ? applyOwnReaction(reactions, mutation.variables)
        : reactions;

    if (!isPickedByViewer && totals.every(({count}) => count === 0)) {
        return (
            <Text variant="caption" color="textMuted">
                {isOwner
                    ? 'None yet. Judges who pick your dish can tell you what they liked.'
                    : 'None yet. Pick this dish in a duel to give the first.'}
            </Text>
        );
    }
    return (
        <>
            <Text variant="caption" color="textMuted">
                {isPickedByViewer
                    ? 'You picked this dish. Give it one, anonymously.'
                    : 'From the judges who picked this dish.'}
            </Text>
            <View style={styles.tiles}>
                {totals.map(({type, count}) => (
                    <ReactionTile
                        key={type}
                        type={type}
                        count={count}
                        isSelected={type === ownReaction}
                        onPress={
                            isPickedByViewer ? () => mutation.mutate(type === ownReaction ? null : type) : undefined
                        }
                    />
                ))}
            </View>
        </>
    );
}

export function ReactionsSection(props: Props): ReactElement {
    const query = useDishReactions(props.dishId);
    const skeleton = (
        <Skeleton>
            <SkeletonBlock height={64} />
        </Skeleton>
    );

    return (
        <Card>
            <SectionHeader title="Compliments" />
            {query.data ? (
                <ReactionTotals {...props} reactions={query.data} />
            ) : (
                <SectionFallback query={query} skeleton={skeleton} />
            )}
        </Card>
    );
}
