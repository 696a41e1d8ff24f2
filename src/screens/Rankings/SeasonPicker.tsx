import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {describeSeasonStatus, type Season} from '../../entities/Standing';
import {useOverlays} from '../../navigation/useOverlays';
import {sizes, spacing} from '../../styles/metrics';

interface Props {
    season: Season;
    seasons: Season[];
    onSelect: (seasonId: string) => void;
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
        marginVertical: -spacing.sm,
    },
    picker: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});

export function SeasonPicker({season, seasons, onSelect}: Props): ReactElement {
    const {showActionSheet} = useOverlays();

    function showSeasons(): void {
        showActionSheet({
            title: 'Seasons',
            actions: seasons.map(option => ({
                title: option.name,
                subtitle: describeSeasonStatus(option),
                icon: option.id === season.id ? 'check' : 'calendar',
                onPress: () => onSelect(option.id),
            })),
        });
    }

    return (
        <View style={styles.row}>
            <Touchable aria-label={`Season: ${season.name}`} onPress={showSeasons} style={styles.picker}>
                <Text variant="heading">{season.name}</Text>
                <Icon name="chevron-down" size={18} color="textMuted" />
            </Touchable>
            <Text variant="caption" color="textMuted">
                {describeSeasonStatus(season)}
            </Text>
        </View>
    );
}
