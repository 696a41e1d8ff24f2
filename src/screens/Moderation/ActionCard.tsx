import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../components/accessibilitySettings';
import {AdaptiveRow} from '../../components/AdaptiveRow';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import {getTargetTitle, type ModerationAction} from '../../entities/Moderation';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useUndoAction} from '../../services/moderation/useModeration';
import {spacing} from '../../styles/metrics';
import {formatRelativeTime} from '../../utils/dates';
import {TargetSummary} from './TargetSummary';
import {TargetText} from './TargetText';

const DISPLAY_BY_ACTION_TYPE: Record<ModerationAction['type'], {verb: string; icon: IconName}> = {
    hide: {verb: 'Hidden', icon: 'eye-off'},
    dismiss: {verb: 'Dismissed', icon: 'check'},
    suspend: {verb: 'Suspended', icon: 'ban'},
};

const styles = StyleSheet.create({
    card: {gap: spacing.md},
    texts: {flexGrow: 1, flexShrink: 1},
});

function describeEvent(verb: string, moderatorName: string | null, instant: string): string {
    return `${verb}${moderatorName === null ? '' : ` by ${moderatorName}`} · ${formatRelativeTime(instant)}`;
}

export function ActionCard({action}: {action: ModerationAction}): ReactElement {
    const {target, moderatorName, suspensionReason, createdAt, undoneByName, undoneAt} = action;
    const {verb, icon} = DISPLAY_BY_ACTION_TYPE[action.type];
    const {showError, showToast} = useOverlays();
    const isOffline = useIsOffline();
    const isLargeText = useIsLargeText();
    const undo = useUndoAction(action.id);

    function undoAction(): void {
        undo.mutate(undefined, {
            onSuccess: () => showToast('Undone. Its reports are open again.'),
            onError: showError,
        });
    }

    return (
        <Card role="group" aria-label={getTargetTitle(target)} style={styles.card}>
            <TargetSummary target={target} />
            {target.type !== 'dish' && <TargetText target={target} />}
            <AdaptiveRow>
                {!isLargeText && <Icon name={icon} size={18} color="textMuted" />}
                <View style={styles.texts}>
                    <Text variant="captionStrong">{describeEvent(verb, moderatorName, createdAt)}</Text>
                    {suspensionReason !== null && (
                        <Text variant="caption" color="textMuted">{`Reason: ${suspensionReason}`}</Text>
                    )}
                    {undoneAt !== null && (
                        <Text variant="caption" color="textMuted">
                            {describeEvent('Undone', undoneByName, undoneAt)}
                        </Text>
                    )}
                </View>
                {undoneAt !== null && <Badge tone="neutral" label="Undone" />}
                {action.canUndo && (
                    <Button
                        title="Undo"
                        variant="secondary"
                        isCompact
                        isLoading={undo.isPending}
                        isDisabled={isOffline}
                        onPress={undoAction}
                    />
                )}
            </AdaptiveRow>
        </Card>
    );
}
