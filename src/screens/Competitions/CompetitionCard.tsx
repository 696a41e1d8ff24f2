import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useIsLargeText} from '../../components/accessibilitySettings';
import {Badge} from '../../components/Badge';
import {DishImage} from '../../components/DishImage';
import {Logo} from '../../components/Logo';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type Competition, formatEntryCount, formatScope, isRunning} from '../../entities/Competition';
import {useNavigation} from '../../navigation/useNavigation';
import {usePlatform} from '../../platform/PlatformContext';
import {mediaGradientColors} from '../../styles/colors';
import {radii, spacing} from '../../styles/metrics';
import {useCountdown} from './useCountdown';

const useStyles = makeStyles(({colors}) => ({
    cover: {minHeight: 216, justifyContent: 'space-between', gap: spacing.md, padding: spacing.md + 2},
    // Higher than MediaGradient, because the text can fill half of the card.
    gradient: {position: 'absolute', top: '20%', right: 0, bottom: 0, left: 0},
    artworkCover: {borderRadius: radii.card, backgroundColor: colors.primaryMuted},
    artwork: {alignItems: 'center'},
    badge: {alignSelf: 'flex-start'},
    texts: {gap: 2},
}));

export function CompetitionCard({competition}: {competition: Competition}): ReactElement {
    const styles = useStyles();
    const {Gradient} = usePlatform().views;
    const navigation = useNavigation();
    const countdown = useCountdown(competition);
    const {id, title, state, cover, entryCount, prizeText} = competition;
    const lineCount = useIsLargeText() ? 4 : 2;
    const summary = [
        formatScope(competition),
        state !== 'upcoming' && formatEntryCount(entryCount),
        `Prize: ${prizeText}`,
    ]
        .filter(Boolean)
        .join(' · ');

    const badge = (
        <Badge
            label={countdown.label}
            icon={state === 'closed' ? 'trophy' : 'clock'}
            tone={isRunning(competition) ? 'accent' : 'overlay'}
            style={styles.badge}
        />
    );
    const texts = (
        <View style={styles.texts}>
            <Text
                variant="title"
                maxFontSizeMultiplier={1.5}
                color={cover ? 'onMedia' : 'text'}
                numberOfLines={lineCount}>
                {title}
            </Text>
            <Text variant="caption" color={cover ? 'onMedia' : 'textMuted'} numberOfLines={lineCount}>
                {summary}
            </Text>
        </View>
    );

    return (
        <Touchable
            aria-label={`${title}, ${countdown.label}, ${summary}`}
            onPress={() => navigation.push('Competitions/CompetitionDetail', {competitionId: id})}>
            {cover ? (
                <DishImage media={cover} style={styles.cover}>
                    <Gradient colors={mediaGradientColors} style={styles.gradient} />
                    {badge}
                    {texts}
                </DishImage>
            ) : (
                <View style={[styles.cover, styles.artworkCover]}>
                    {badge}
                    <View style={styles.artwork}>
                        <Logo size={88} />
                    </View>
                    {texts}
                </View>
            )}
        </Touchable>
    );
}
