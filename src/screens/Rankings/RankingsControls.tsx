import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {LeagueType, RankingSubject} from '../../entities/Standing';
import {useCurrentUser} from '../../services/users/useCurrentUser';
import {sizes, spacing} from '../../styles/metrics';

export interface RankingsSelection {
    league: LeagueType;
    /** `nearby` implies the regional league. */
    view: RankingSubject | 'nearby';
}

interface Props {
    selection: RankingsSelection;
    onChange: (selection: RankingsSelection) => void;
}

const VIEWS = [
    {value: 'dish', label: 'Dishes'},
    {value: 'chef', label: 'Chefs'},
    {value: 'nearby', label: 'Nearby matchups'},
] as const;

const styles = StyleSheet.create({
    controls: {gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.sm},
});

export function RankingsControls({selection: {league, view}, onChange}: Props): ReactElement {
    const {region} = useCurrentUser();
    const leagues = [
        {value: 'worldwide', label: 'Worldwide'},
        {value: 'regional', label: region?.name ?? 'Regional'},
        {value: 'season', label: 'Season'},
    ] as const;

    return (
        <View style={styles.controls}>
            <SegmentedControl
                options={leagues}
                value={league}
                onChange={value =>
                    onChange({league: value, view: view === 'nearby' && value !== league ? 'dish' : view})
                }
            />
            <ChipRow>
                {VIEWS.map(({value, label}) => (
                    <Chip
                        key={value}
                        label={label}
                        isSelected={value === view}
                        onPress={() => onChange({league: value === 'nearby' ? 'regional' : league, view: value})}
                    />
                ))}
            </ChipRow>
        </View>
    );
}
