import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Avatar} from '../../components/Avatar';
import {Text} from '../../components/Text';
import {formatRatingChange, type RevealedDish} from '../../entities/Matchup';
import {spacing} from '../../styles/metrics';
import {useCardLayout} from './useCardLayout';

interface Props {
    revealedDish: RevealedDish;
    isWinner: boolean;
}

const useStyles = makeStyles(({colors}) => ({
    row: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.sm + 2,
        backgroundColor: colors.surfaceMuted,
    },
    winnerRow: {backgroundColor: colors.primaryMuted},
    texts: {flex: 1},
}));

export function RevealedOwner({revealedDish: {owner, rating, ratingChange}, isWinner}: Props): ReactElement {
    const styles = useStyles();
    const {avatarSize, maxFontScale} = useCardLayout();

    return (
        <View style={[styles.row, isWinner && styles.winnerRow]}>
            <Avatar user={owner} size={avatarSize} />
            <View style={styles.texts}>
                <Text
                    variant="captionStrong"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    minimumFontScale={0.75}
                    maxFontSizeMultiplier={maxFontScale}>
                    {owner.displayName}
                </Text>
                <Text
                    variant="caption"
                    color="textMuted"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={maxFontScale}>
                    {`${rating} · ${formatRatingChange(ratingChange)}`}
                </Text>
            </View>
        </View>
    );
}
