import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Badge} from '../../components/Badge';
import {Touchable} from '../../components/Touchable';
import {describeAward, type EntryWithCompetition} from '../../entities/Entry';
import {useNavigation} from '../../navigation/useNavigation';
import {sizes} from '../../styles/metrics';

const styles = StyleSheet.create({
    touchArea: {minHeight: sizes.touchTarget, maxWidth: sizes.maxChipWidth, justifyContent: 'center'},
});

export function AwardBadge({entry}: {entry: EntryWithCompetition}): ReactElement {
    const navigation = useNavigation();
    const label = describeAward(entry);
    const isWinner = entry.awardRank === 1;
    return (
        <Touchable
            aria-label={label}
            style={styles.touchArea}
            onPress={() => navigation.push('Competitions/CompetitionDetail', {competitionId: entry.competition.id})}>
            <Badge label={label} icon={isWinner ? 'trophy' : 'medal'} tone={isWinner ? 'accent' : 'neutral'} />
        </Touchable>
    );
}
