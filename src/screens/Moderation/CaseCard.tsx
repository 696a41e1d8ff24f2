import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {formatReportCount, getTargetTitle, LABEL_BY_REASON, type ModerationCase} from '../../entities/Moderation';
import {spacing} from '../../styles/metrics';
import {formatRelativeTime} from '../../utils/dates';
import {CaseButtons} from './CaseButtons';
import {PhotoComparison} from './PhotoComparison';
import {TargetSummary} from './TargetSummary';
import {TargetText} from './TargetText';

const styles = StyleSheet.create({
    card: {gap: spacing.md},
    badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});

export function CaseCard({openCase}: {openCase: ModerationCase}): ReactElement {
    const {target, reportCount, openedAt, reasons, notes, matchedDish} = openCase;

    return (
        <Card role="group" aria-label={getTargetTitle(target)} style={styles.card}>
            <TargetSummary
                target={target}
                detail={`${formatReportCount(reportCount)} · ${formatRelativeTime(openedAt)}`}
            />
            <View style={styles.badges}>
                {target.dish?.isUnderReview && <Badge tone="accent" label="Auto-hidden" />}
                {reasons.map(({reason, count}) => (
                    <Badge
                        key={reason}
                        tone="neutral"
                        label={LABEL_BY_REASON[reason] + (count > 1 ? ` × ${count}` : '')}
                    />
                ))}
            </View>
            {target.dish && matchedDish && <PhotoComparison dish={target.dish} matchedDish={matchedDish} />}
            <TargetText target={target} />
            {notes.map(({id, reason, text}) => (
                <Text key={id} color="textMuted">
                    {reason === 'abusive_text' ? `Found: ${text}` : `“${text}”`}
                </Text>
            ))}
            <CaseButtons openCase={openCase} />
        </Card>
    );
}
