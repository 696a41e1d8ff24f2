import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Text} from '../../components/Text';
import {type CompetitionDetails, formatScope, isRunning, STATE_LABELS} from '../../entities/Competition';
import {spacing} from '../../styles/metrics';
import {CompetitionActions} from './CompetitionActions';
import {CompetitionPodium} from './CompetitionPodium';
import {CompetitionRules} from './CompetitionRules';
import {CompetitionSchedule} from './CompetitionSchedule';
import {OwnEntryRow} from './OwnEntryRow';

const styles = StyleSheet.create({
    heading: {gap: spacing.xs},
});

export function CompetitionOverview({competition}: {competition: CompetitionDetails}): ReactElement {
    const {title, theme, state, prizeText, podium, ownEntry, entryCount} = competition;
    return (
        <>
            <View style={styles.heading}>
                <Text variant="overline" color="primary">
                    {`${STATE_LABELS[state]} · ${formatScope(competition)}`}
                </Text>
                <Text role="heading" variant="display">
                    {title}
                </Text>
            </View>
            {podium.length > 0 && <CompetitionPodium entries={podium} />}
            <Text color="textMuted">{theme}</Text>
            <RowGroup>
                <ListRow
                    leading={<Icon name="gift" color="primary" />}
                    title={prizeText}
                    subtitle="Prize"
                    numberOfLines={0}
                />
                <CompetitionSchedule competition={competition} />
                <CompetitionRules competition={competition} />
            </RowGroup>
            {ownEntry && <OwnEntryRow entry={ownEntry} entryCount={entryCount} />}
            {isRunning(competition) && <CompetitionActions competition={competition} />}
        </>
    );
}
