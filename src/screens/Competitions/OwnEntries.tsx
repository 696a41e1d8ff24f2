import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Card} from '../../components/Card';
import {ChipRow} from '../../components/ChipRow';
import {Icon} from '../../components/Icon';
import {SectionHeader} from '../../components/SectionHeader';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {describeEntryRank, type EntryWithCompetition} from '../../entities/Entry';
import {useNavigation} from '../../navigation/useNavigation';
import type {PagedQuery} from '../../services/query/usePagedQuery';
import {spacing} from '../../styles/metrics';
import {EntryThumbnail} from './EntryThumbnail';
import {MoreChip} from './MoreChip';

const styles = StyleSheet.create({
    section: {gap: spacing.sm},
    card: {flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingRight: spacing.md + 2},
    texts: {maxWidth: 190},
});

export function OwnEntries({query}: {query: PagedQuery<EntryWithCompetition>}): ReactElement | null {
    const navigation = useNavigation();
    if (!query.data?.length) {
        return null;
    }

    function renderEntry(entry: EntryWithCompetition): ReactElement {
        const {id: competitionId, title, entryCount} = entry.competition;
        const standing = describeEntryRank(entry, entryCount);
        return (
            <Touchable
                key={entry.id}
                aria-label={`My entry in ${title}, ${standing}`}
                onPress={() => navigation.push('Competitions/CompetitionDetail', {competitionId})}>
                <Card style={styles.card}>
                    <EntryThumbnail entry={entry} />
                    <View style={styles.texts}>
                        <Text variant="captionStrong" numberOfLines={1}>
                            {title}
                        </Text>
                        <Text
                            variant="caption"
                            color={entry.status === 'disqualified' ? 'negative' : 'textMuted'}
                            numberOfLines={1}>
                            {standing}
                        </Text>
                    </View>
                    {entry.awardRank !== null && <Icon name="trophy" size={18} color="primary" />}
                </Card>
            </Touchable>
        );
    }

    return (
        <View style={styles.section}>
            <SectionHeader title="My entries" variant="overline" />
            <ChipRow>
                {query.data.map(renderEntry)}
                <MoreChip query={query} />
            </ChipRow>
        </View>
    );
}
