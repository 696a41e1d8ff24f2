import {type ReactElement, useDeferredValue, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {IS_KEYBOARD_AVOIDANCE_ENABLED, KeyboardScreen} from '../../components/KeyboardScreen';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {SearchField} from '../../components/SearchField';
import {RowsSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigation} from '../../navigation/useNavigation';
import {type City, searchCities} from '../../services/cities/searchCities';
import {useCityList} from '../../services/cities/useCityList';
import {sizes, spacing} from '../../styles/metrics';

const styles = StyleSheet.create({
    search: {paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm},
    content: {gap: spacing.lg, paddingHorizontal: sizes.screenMargin, paddingTop: spacing.xs},
});

function formatRegion({regionName, countryName}: City): string {
    return regionName === countryName ? countryName : `${regionName}, ${countryName}`;
}

export default function CityPicker({onSelect}: ScreenProps<'Profile/CityPicker'>): ReactElement {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const hasSelected = useRef(false);
    const [searchText, setSearchText] = useState('');
    const deferredText = useDeferredValue(searchText.trim());
    const cityListQuery = useCityList();
    const cityList = cityListQuery.data;
    const cities = useMemo(() => cityList && searchCities(cityList, deferredText), [cityList, deferredText]);

    function selectCity(city: City): void {
        // The rows stay tappable while the modal animates out.
        if (!hasSelected.current) {
            hasSelected.current = true;
            navigation.dismissModal();
            onSelect(city);
        }
    }

    function renderResults(): ReactElement {
        if (deferredText === '') {
            return (
                <EmptyState
                    isCompact
                    icon="map-pin"
                    title="Where do you cook?"
                    message="Your city sets your regional league. Other members see your region, never your city."
                />
            );
        }
        if (!cities) {
            return cityListQuery.isError ? (
                <ErrorState isCompact error={cityListQuery.error} onRetry={() => cityListQuery.refetch()} />
            ) : (
                <RowsSkeleton />
            );
        }
        if (cities.length === 0) {
            return (
                <EmptyState
                    isCompact
                    icon="search-x"
                    title="No city found"
                    message="Check the spelling, or try the nearest town of 5,000 people or more."
                />
            );
        }
        return (
            <RowGroup>
                {cities.map(city => (
                    <ListRow
                        key={city.id}
                        icon="map-pin"
                        title={city.name}
                        subtitle={formatRegion(city)}
                        label={`${city.name}, ${formatRegion(city)}`}
                        onPress={() => selectCity(city)}
                    />
                ))}
            </RowGroup>
        );
    }

    return (
        <KeyboardScreen>
            <View style={styles.search}>
                <SearchField autoFocus label="Search for a city" value={searchText} onChangeText={setSearchText} />
            </View>
            <KeyboardAwareScrollView
                enabled={IS_KEYBOARD_AVOIDANCE_ENABLED}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
                {renderResults()}
                <Text variant="caption" color="textMuted" align="center">
                    City data from GeoNames, CC BY 4.0
                </Text>
            </KeyboardAwareScrollView>
        </KeyboardScreen>
    );
}

CityPicker.options = createScreenOptions({title: 'Choose your city'});
