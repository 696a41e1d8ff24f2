import {makeStyles} from '@rneui/themed';
import {type ReactElement, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {MediaView} from '../../components/MediaView';
import {useEntranceProgress} from '../../components/useEntranceProgress';
import {type BlindDish, describeRevealedDish, type RevealedDish} from '../../entities/Matchup';
import {opacities, radii, spacing} from '../../styles/metrics';
import {BookmarkButton} from '../Dishes/BookmarkButton';
import {CardText} from './CardText';
import {OwnerPlaceholder} from './OwnerPlaceholder';
import {ResultOverlay} from './ResultOverlay';
import {RevealedOwner} from './RevealedOwner';
import {useCardLayout} from './useCardLayout';

interface Props {
    dish: BlindDish;
    /** Present once the vote is stored. */
    revealedDish?: RevealedDish;
    /** True for the chosen dish, from the tap until the end of the reveal. */
    isSelected: boolean;
    isDisabled: boolean;
    isPaused: boolean;
    onVote: () => void;
    onHoldChange: (isHeld: boolean) => void;
    onExpand: () => void;
}

const useStyles = makeStyles(({colors}) => ({
    container: {flex: 1},
    fill: {flexGrow: 1},
    disabled: {opacity: opacities.disabled},
    media: {flexGrow: 1, borderRadius: 0},
    owner: {overflow: 'hidden'},
    // An overlay instead of a wider border, which would move the content.
    outline: {
        ...StyleSheet.absoluteFill,
        borderWidth: 3,
        borderColor: colors.primary,
        borderRadius: radii.card,
        pointerEvents: 'none',
    },
    cornerButton: {position: 'absolute', top: spacing.xs, right: spacing.xs},
}));

export function MatchupCard({
    dish,
    revealedDish,
    isSelected,
    isDisabled,
    isPaused,
    onVote,
    onHoldChange,
    onExpand,
}: Props): ReactElement {
    const styles = useStyles();
    const {ownerHeight, minMediaHeight} = useCardLayout();
    const [isPressed, setIsPressed] = useState(false);
    const isBlind = revealedDish === undefined;
    const revealProgress = useEntranceProgress(!isBlind);

    function updatePressed(value: boolean): void {
        setIsPressed(value);
        onHoldChange(value);
    }

    return (
        <View style={styles.container}>
            <Pressable
                role="button"
                aria-label={isBlind ? `Vote for ${dish.title}` : describeRevealedDish(dish, revealedDish)}
                accessibilityHint={isBlind ? dish.story : undefined}
                disabled={isDisabled}
                onPress={() => onVote()}
                onPressIn={() => updatePressed(true)}
                onPressOut={() => updatePressed(false)}
                style={[styles.fill, isDisabled && styles.disabled]}>
                <Card isPadded={false} style={styles.fill}>
                    <MediaView
                        media={dish.media}
                        rendition="card"
                        isPaused={isPaused}
                        style={[styles.media, {minHeight: minMediaHeight}]}>
                        {revealedDish && (
                            <ResultOverlay
                                revealedDish={revealedDish}
                                isWinner={isSelected}
                                progress={revealProgress}
                            />
                        )}
                    </MediaView>
                    <CardText dish={dish} />
                    <View style={[styles.owner, {height: ownerHeight}]}>
                        {revealedDish && <RevealedOwner revealedDish={revealedDish} isWinner={isSelected} />}
                        <OwnerPlaceholder liftProgress={revealProgress} isWaiting={isSelected && isBlind} />
                    </View>
                </Card>
                {(isSelected || (isPressed && isBlind)) && <View style={styles.outline} />}
            </Pressable>
            {isBlind ? (
                <IconButton
                    variant="overlay"
                    icon="maximize-2"
                    label={`View ${dish.title} in full screen`}
                    onPress={onExpand}
                    style={styles.cornerButton}
                />
            ) : (
                <BookmarkButton dishId={revealedDish.dishId} title={dish.title} style={styles.cornerButton} />
            )}
        </View>
    );
}
