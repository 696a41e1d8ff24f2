import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useIsLargeText} from '../../components/accessibilitySettings';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {REACTION_PRESETS, type ReactionType} from '../../entities/Reaction';
import {useIsOffline} from '../../platform/useIsOffline';
import {radii, spacing} from '../../styles/metrics';
import {formatNumber} from '../../utils/numbers';

interface Props {
    type: ReactionType;
    count: number;
    isSelected: boolean;
    /** Omitted for a viewer who cannot react. */
    onPress?: () => void;
}

const useStyles = makeStyles(({colors}) => ({
    tile: {
        flexGrow: 1,

        gap: 2,
        padding: spacing.sm + 2,
        borderWidth: 1,
        borderColor: colors.background,
        borderRadius: radii.field,
        backgroundColor: colors.background,
    },
    halfWidthTile: {flexBasis: '40%'},
    fullWidthTile: {flexBasis: '100%'},
    pressableTile: {borderColor: colors.border},
    selectedTile: {borderColor: colors.primary, backgroundColor: colors.primaryMuted},
    countRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    count: {flex: 1},
}));

export function ReactionTile({type, count, isSelected, onPress}: Props): ReactElement {
    const styles = useStyles();
    const isOffline = useIsOffline();
    const {title, icon} = REACTION_PRESETS[type];
    const tileStyle = [styles.tile, useIsLargeText() ? styles.fullWidthTile : styles.halfWidthTile];
    const label = `${title}: ${count}`;

    const content = (
        <>
            <View style={styles.countRow}>
                <Icon name={icon} size={18} color={count > 0 ? 'primary' : 'textMuted'} />
                <Text
                    variant="heading"
                    color={count > 0 ? 'text' : 'textMuted'}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={styles.count}>
                    {formatNumber(count)}
                </Text>
                {onPress && (
                    <Icon
                        name={isSelected ? 'circle-check' : 'plus'}
                        size={18}
                        color={isSelected ? 'primary' : 'textMuted'}
                    />
                )}
            </View>
            <Text variant="caption">{title}</Text>
        </>
    );

    return onPress ? (
        <Touchable
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            isDisabled={isOffline}
            onPress={onPress}
            style={[tileStyle, styles.pressableTile, isSelected && styles.selectedTile]}>
            {content}
        </Touchable>
    ) : (
        <View accessible role="group" aria-label={label} style={tileStyle}>
            {content}
        </View>
    );
}
