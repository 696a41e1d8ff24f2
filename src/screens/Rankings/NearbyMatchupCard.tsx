import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DishImage} from '../../components/DishImage';
import {ListRow} from '../../components/ListRow';
import {Touchable} from '../../components/Touchable';
import {getOppositeSide, MATCHUP_SIDES, type MatchupSide} from '../../entities/Matchup';
import type {NearbyMatchup} from '../../entities/NearbyMatchup';
import {useNavigation} from '../../navigation/useNavigation';
import {useIsOffline} from '../../platform/useIsOffline';
import {spacing} from '../../styles/metrics';
import {formatRelativeTime} from '../../utils/dates';

interface Props {
    matchup: NearbyMatchup;
}

const styles = StyleSheet.create({
    pictures: {flexDirection: 'row', gap: 2},
    side: {flex: 1},
    picture: {alignItems: 'flex-start', justifyContent: 'space-between', padding: spacing.sm, borderRadius: 0},
    choiceBadge: {marginTop: 'auto'},
});

function NearbyDishPicture({matchup, side}: Props & {side: MatchupSide}): ReactElement {
    const navigation = useNavigation();
    const {result} = matchup;
    const picture = (
        <DishImage media={matchup[side].media} aspectRatio={1.55} style={styles.picture}>
            {result?.winner === side && <Badge label="Winner" icon="crown" tone="accent" />}
            {result?.viewerChoice === side && (
                <Badge label="Your pick" icon="check" tone="overlay" style={styles.choiceBadge} />
            )}
        </DishImage>
    );

    if (result === null) {
        return <View style={styles.side}>{picture}</View>;
    }
    const {dishId, owner} = result[side];
    return (
        <Touchable
            aria-label={`${matchup[side].title} by ${owner.displayName}${result.viewerChoice === side ? ', your pick' : ''}`}
            onPress={() => navigation.push('Dishes/DishDetail', {dishId})}
            style={styles.side}>
            {picture}
        </Touchable>
    );
}

function NearbyMatchupCaption({matchup}: Props): ReactElement {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const {id, result} = matchup;
    const decidedAt = formatRelativeTime(matchup.decidedAt);

    if (result !== null) {
        const {winner} = result;
        const loser = getOppositeSide(winner);
        return (
            <ListRow
                title={`${matchup[winner].title} beat ${matchup[loser].title}`}
                subtitle={`${result[winner].owner.displayName} vs ${result[loser].owner.displayName} · ${decidedAt}`}
                numberOfLines={3}
            />
        );
    }
    const title = `${matchup.left.title} vs ${matchup.right.title}`;
    return (
        <ListRow
            title={title}
            subtitle={`Decided ${decidedAt}`}
            numberOfLines={3}
            action={
                <Button
                    title="Vote to reveal"
                    label={`Vote to reveal ${title}`}
                    variant="tonal"
                    isCompact
                    isDisabled={isOffline}
                    onPress={() => navigation.showModal('Rankings/VoteToReveal', {nearbyMatchupId: id})}
                />
            }
        />
    );
}

export function NearbyMatchupCard({matchup}: Props): ReactElement {
    return (
        <Card isPadded={false}>
            <View style={styles.pictures}>
                {MATCHUP_SIDES.map(side => (
                    <NearbyDishPicture key={side} matchup={matchup} side={side} />
                ))}
            </View>
            <NearbyMatchupCaption matchup={matchup} />
        </Card>
    );
}
