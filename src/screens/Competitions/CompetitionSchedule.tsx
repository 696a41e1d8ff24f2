import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../components/accessibilitySettings';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {calculateProgress, type Competition} from '../../entities/Competition';
import {spacing} from '../../styles/metrics';
import {formatTime, formatWeekdayDate} from '../../utils/dates';
import {useCountdown} from './useCountdown';

const styles = StyleSheet.create({
    schedule: {gap: spacing.sm, padding: spacing.md + 2},
    dates: {flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs},
    stackedDates: {gap: spacing.md},
    date: {flexShrink: 1},
});

export function CompetitionSchedule({competition}: {competition: Competition}): ReactElement {
    const {label: countdown, now} = useCountdown(competition);
    const {state, opensAt, entriesCloseAt, votingEndsAt} = competition;
    const isLargeText = useIsLargeText();
    const hasEntryDeadlinePassed = state === 'voting' || state === 'closed';
    const dates = [
        {label: state === 'upcoming' ? 'Opens' : 'Opened', instant: opensAt, align: undefined},
        {label: hasEntryDeadlinePassed ? 'Entries closed' : 'Entries close', instant: entriesCloseAt, align: 'center'},
        {label: state === 'closed' ? 'Ended' : 'Voting ends', instant: votingEndsAt, align: 'right'},
    ] as const;

    return (
        <View style={styles.schedule}>
            <View style={isLargeText ? styles.stackedDates : styles.dates}>
                {dates.map(({label, instant, align}) => (
                    <View key={label} accessible role="group" style={styles.date}>
                        <Text variant="caption" color="textMuted" align={isLargeText ? undefined : align}>
                            {label}
                        </Text>
                        <Text variant="captionStrong" align={isLargeText ? undefined : align}>
                            {formatWeekdayDate(instant, now)}
                        </Text>
                        <Text variant="caption" color="textMuted" align={isLargeText ? undefined : align}>
                            {formatTime(instant)}
                        </Text>
                    </View>
                ))}
            </View>
            {state !== 'closed' && (
                <>
                    <ProgressBar progress={calculateProgress(competition, now)} label="Time elapsed" />
                    <Text variant="captionStrong" color="primary">
                        {countdown}
                    </Text>
                </>
            )}
        </View>
    );
}
