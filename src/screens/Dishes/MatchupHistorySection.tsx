import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {SectionFallback} from '../../components/SectionFallback';
import {SectionHeader} from '../../components/SectionHeader';
import {RowsSkeleton} from '../../components/Skeleton';
import {useNavigation} from '../../navigation/useNavigation';
import {useMatchupHistory} from '../../services/history/useHistory';
import {spacing} from '../../styles/metrics';
import {MatchupHistoryRow} from './MatchupHistoryRow';

const PREVIEW_ROW_COUNT = 3;

const styles = StyleSheet.create({
    section: {gap: spacing.md, marginTop: spacing.sm},
});

export function MatchupHistorySection({dishId}: {dishId: string}): ReactElement {
    const navigation = useNavigation();
    const query = useMatchupHistory(dishId);
    const items = query.data;
    const listAction = {
        title: 'See all',
        label: 'See all duels',
        onPress: () => navigation.push('Dishes/MatchupHistory', {dishId}),
    };

    return (
        <View style={styles.section}>
            <SectionHeader title="Duels" action={items && items.length > PREVIEW_ROW_COUNT ? listAction : undefined} />
            {items ? (
                <RowGroup>
                    {items.length === 0 && (
                        <ListRow icon="swords" title="No duels yet" subtitle="Results appear here as judges vote." />
                    )}
                    {items.slice(0, PREVIEW_ROW_COUNT).map(item => (
                        <MatchupHistoryRow key={item.matchupId} item={item} />
                    ))}
                </RowGroup>
            ) : (
                <SectionFallback query={query} skeleton={<RowsSkeleton count={PREVIEW_ROW_COUNT} />} />
            )}
        </View>
    );
}
