import type {ReactElement} from 'react';

import {Field} from '../../components/Field';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {CompetitionValues} from '../../entities/CompetitionForm';
import {useNavigation} from '../../navigation/useNavigation';

interface Props extends Pick<CompetitionValues, 'scope' | 'regions'> {
    error?: string;
    onChange(changes: Partial<CompetitionValues>): void;
}

const SCOPE_OPTIONS = [
    {value: 'worldwide', label: 'Worldwide'},
    {value: 'regional', label: 'Regions'},
] as const;

export function ScopeField({scope, regions, error, onChange}: Props): ReactElement {
    const navigation = useNavigation();

    function openRegionPicker(): void {
        navigation.push('Competitions/RegionPicker', {
            initialRegions: regions,
            onChange: selectedRegions => onChange({regions: selectedRegions}),
        });
    }

    return (
        <Field label="Who can enter" error={error}>
            <SegmentedControl options={SCOPE_OPTIONS} value={scope} onChange={value => onChange({scope: value})} />
            {scope === 'regional' && (
                <RowGroup>
                    <ListRow
                        icon="map-pin"
                        title={regions.map(({name}) => name).join(', ') || 'Choose regions'}
                        numberOfLines={3}
                        hasChevron
                        onPress={openRegionPicker}
                    />
                </RowGroup>
            )}
        </Field>
    );
}
