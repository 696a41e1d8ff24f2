import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {DiscoverSubject, DistanceKm} from '../../entities/DiscoverResult';
import {createScreenOptions} from '../../navigation/options';
import {useTabTopBar} from '../../navigation/useTabTopBar';
import {queryKeys} from '../../services/query/queryKeys';
import {useReloadQueries} from '../../services/query/useReloadQueries';
import {sizes, spacing} from '../../styles/metrics';
import {useDebouncedValue} from './useDebouncedValue';
import {DiscoverResultList} from './DiscoverResultList';
import {DiscoverSection} from './DiscoverSection';
import {NearbySections} from './NearbySections';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 60;
const SUBJECT_OPTIONS = [
    {value: 'chef', label: 'Chefs'},
    {value: 'dish', label: 'Dishes'},
] as const;

const styles = StyleSheet.create({
    controls: {
        gap: spacing.md,
        paddingHorizontal: sizes.screenMargin,
        paddingTop: spacing.sm,
        paddingBottom: spacing.xs,
    },
});

export default function Discover(): ReactElement {
    const reloadResults = useReloadQueries(queryKeys.discover);
    const [input, setInput] = useState('');
    const [subject, setSubject] = useState<DiscoverSubject>('chef');
    const [km, setKm] = useState<DistanceKm>(50);
    const text = useDebouncedValue(input.trim(), SEARCH_DELAY_MS);
    const isSearching = text !== '';
    useTabTopBar();

    return (
        <Screen>
            <View style={styles.controls}>
                <SearchField
                    label="Search chefs and dishes"
                    value={input}
                    maxLength={MAX_SEARCH_LENGTH}
                    onChangeText={setInput}
                />
                {isSearching && <SegmentedControl options={SUBJECT_OPTIONS} value={subject} onChange={setSubject} />}
            </View>
            {isSearching ? (
                <DiscoverResultList source={{type: 'search', subject, text}} />
            ) : (
                <ScrollContent onRefresh={reloadResults}>
                    <NearbySections km={km} onChangeDistance={setKm} />
                    <DiscoverSection title="Following" source={{type: 'following', subject: 'dish'}} />
                </ScrollContent>
            )}
        </Screen>
    );
}

Discover.options = createScreenOptions({title: 'Discover', isTabRoot: true});
