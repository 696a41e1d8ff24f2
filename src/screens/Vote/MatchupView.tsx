import {type ReactElement, useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';

import {useIsScreenReaderEnabled} from '../../components/accessibilitySettings';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {SectionHeader} from '../../components/SectionHeader';
import {useAccessibilityFocus} from '../../components/useAccessibilityFocus';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useEntranceProgress} from '../../components/useEntranceProgress';
import {hasErrorCode} from '../../entities/ApiError';
import {getErrorMessage} from '../../entities/ErrorMessage';
import {describeVoteResult, isVoteRefused, type Matchup, MATCHUP_SIDES, type VoteChoice} from '../../entities/Matchup';
import {useIsScreenVisible} from '../../navigation/useIsScreenVisible';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useVote} from '../../services/votes/useVote';
import {sizes, spacing} from '../../styles/metrics';
import {MatchupCard} from './MatchupCard';
import {RevealCountdown} from './RevealCountdown';
import {CARD_GAP, useCardLayout} from './useCardLayout';
import {VersusBadge} from './VersusBadge';

interface Props {
    matchup: Matchup;
    /** Matchups answered today, before this one. */
    answeredCount?: number;
    /** Says what follows the reveal. */
    revealCaption: string;
    onSubmit?: () => void;
    /** Called after the reveal, after a skip, and after the server has refused the vote. */
    onFinish: () => void;
}

const styles = StyleSheet.create({
    container: {flexGrow: 1, gap: spacing.md},
    cards: {flexGrow: 1, flexDirection: 'row', gap: CARD_GAP},
    footer: {minHeight: sizes.button, alignItems: 'center', justifyContent: 'center'},
    footerButton: {minWidth: 150},
});

/** One matchup, from the blind pair to the end of the reveal. Key it by `matchup.id`, inside a `ScrollScreen`. */
export function MatchupView({matchup, answeredCount, revealCaption, onSubmit, onFinish}: Props): ReactElement {
    const navigation = useNavigation();
    const {showError} = useOverlays();
    const isOffline = useIsOffline();
    const isVisible = useIsScreenVisible();
    const entranceProgress = useEntranceProgress();
    const isScreenReaderEnabled = useIsScreenReaderEnabled();
    const {maxFontScale} = useCardLayout();
    const promptRef = useAccessibilityFocus();
    const [isHeld, setIsHeld] = useState(false);
    const vote = useVote(matchup.id);
    const result = vote.data ?? null;
    const pendingChoice = vote.isPending ? vote.variables : null;
    const prompt = isOffline ? 'Reconnect to vote' : 'Tap your favorite';
    useAnnouncement(result && describeVoteResult(matchup, result));

    function submitChoice(choice: VoteChoice): void {
        if (vote.isPending || vote.isSuccess) {
            return;
        }
        onSubmit?.();
        vote.mutate(choice, {
            onSuccess(voteResult) {
                if (voteResult === null) {
                    onFinish();
                }
            },
            onError(error) {
                if (hasErrorCode(error, 'matchup_unavailable')) {
                    showError(error);
                }
                if (isVoteRefused(error)) {
                    onFinish();
                }
            },
        });
    }

    return (
        <View style={styles.container}>
            <SectionHeader
                titleRef={promptRef}
                maxFontSizeMultiplier={maxFontScale}
                title={result ? 'Lids off!' : prompt}
                detail={answeredCount === undefined ? undefined : `${answeredCount + (result ? 1 : 0)} judged today`}
            />
            <Animated.View
                style={[
                    styles.cards,
                    {opacity: entranceProgress.interpolate({inputRange: [0, 1], outputRange: [0.4, 1]})},
                ]}>
                {MATCHUP_SIDES.map(side => (
                    <MatchupCard
                        key={side}
                        dish={matchup[side]}
                        revealedDish={result?.[side]}
                        isSelected={(result?.winner ?? pendingChoice) === side}
                        isDisabled={isOffline && result === null}
                        isPaused={!isVisible}
                        onVote={() => submitChoice(side)}
                        onHoldChange={setIsHeld}
                        onExpand={() => navigation.showModal('Vote/BlindDishViewer', {matchup, side})}
                    />
                ))}
                <VersusBadge />
            </Animated.View>
            {vote.isError && !isVoteRefused(vote.error) && (
                <Notice
                    tone="error"
                    message={getErrorMessage(vote.error)}
                    action={{title: 'Retry', isDisabled: isOffline, onPress: () => submitChoice(vote.variables)}}
                />
            )}
            <View style={styles.footer}>
                {/* A screen reader needs longer than the countdown to speak the result and reach the bookmarks. */}
                {result && isScreenReaderEnabled && (
                    <Button title="Continue" onPress={onFinish} style={styles.footerButton} />
                )}
                {result && !isScreenReaderEnabled && (
                    <RevealCountdown caption={revealCaption} isPaused={isHeld || !isVisible} onFinish={onFinish} />
                )}
                {!result && (
                    <Button
                        title="Skip"
                        variant="secondary"
                        trailingIcon="skip-forward"
                        isLoading={pendingChoice === 'skip'}
                        isDisabled={isOffline}
                        onPress={() => submitChoice('skip')}
                        style={styles.footerButton}
                    />
                )}
            </View>
        </View>
    );
}
