import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';

import {Button} from '../../components/Button';
import {CheckboxRow} from '../../components/CheckboxRow';
import {EmptyState} from '../../components/EmptyState';
import {FormScreen} from '../../components/FormScreen';
import {QueryFallback} from '../../components/QueryFallback';
import {RowGroup} from '../../components/RowGroup';
import {SearchField} from '../../components/SearchField';
import {RowsSkeleton} from '../../components/Skeleton';
import type {Region} from '../../entities/Competition';
import {MAX_REGION_COUNT} from '../../entities/CompetitionForm';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {createRegionSearch} from '../../services/competitions/createRegionSearch';
import {useRegions} from '../../services/competitions/useCompetitionAdmin';

export default function RegionPicker({
    initialRegions,
    onChange,
}: ScreenProps<'Competitions/RegionPicker'>): ReactElement {
    const navigation = useNavigation();
    const query = useRegions();
    const [selectedRegions, setSelectedRegions] = useState(initialRegions);
    const [searchText, setSearchText] = useState('');
    const deferredText = useDeferredValue(searchText.trim());
    const searchRegions = useMemo(() => query.data && createRegionSearch(query.data), [query.data]);
    const regions = deferredText === '' ? selectedRegions : searchRegions?.(deferredText);

    function setRegionSelected(region: Region, isSelected: boolean): void {
        const otherRegions = selectedRegions.filter(({id}) => id !== region.id);
        const newRegions = isSelected ? [...otherRegions, region] : otherRegions;
        setSelectedRegions(newRegions);
        onChange(newRegions);
    }

    function renderRegion(region: Region): ReactElement {
        const isChecked = selectedRegions.some(({id}) => id === region.id);
        return (
            <CheckboxRow
                key={region.id}
                title={region.name}
                subtitle={region.country}
                isChecked={isChecked}
                isDisabled={!isChecked && selectedRegions.length >= MAX_REGION_COUNT}
                onChange={isSelected => setRegionSelected(region, isSelected)}
            />
        );
    }

    function renderRegions(): ReactElement {
        if (!regions) {
            return <QueryFallback isCompact query={query} skeleton={<RowsSkeleton />} />;
        }
        if (regions.length > 0) {
            return <RowGroup>{regions.map(renderRegion)}</RowGroup>;
        }
        return deferredText === '' ? (
            <EmptyState
                isCompact
                icon="map-pin"
                title="Who can enter?"
                message={`Choose up to ${MAX_REGION_COUNT} states or provinces.`}
            />
        ) : (
            <EmptyState
                isCompact
                icon="search-x"
                title="No region found"
                message="Check the spelling, or search for the country."
            />
        );
    }

    const doneTitle = selectedRegions.length > 0 ? `Done (${selectedRegions.length})` : 'Done';
    return (
        <FormScreen footer={<Button title={doneTitle} onPress={navigation.pop} />}>
            <SearchField autoFocus label="Search for a region" value={searchText} onChangeText={setSearchText} />
            {renderRegions()}
        </FormScreen>
    );
}

RegionPicker.options = createScreenOptions({title: 'Choose regions'});
