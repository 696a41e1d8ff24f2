import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import type {ModerationCase, ModerationTarget} from '../../entities/Moderation';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useResolveCase} from '../../services/moderation/useModeration';
import {spacing} from '../../styles/metrics';

const HIDE_CONFIRMATIONS: Record<ModerationTarget['type'], {title: string; message: string}> = {
    dish: {title: 'Hide this dish?', message: 'It leaves voting and the rankings, and its entries are disqualified.'},
    user: {title: 'Hide this profile?', message: 'Other members no longer see its name, avatar or bio.'},
    message: {title: 'Hide this message?', message: 'Its text disappears from the conversation.'},
};

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
    button: {flexGrow: 1},
});

export function CaseButtons({openCase: {id, target, canSuspend}}: {openCase: ModerationCase}): ReactElement {
    const navigation = useNavigation();
    const {requestConfirmation, showError, showToast} = useOverlays();
    const isOffline = useIsOffline();
    const resolution = useResolveCase(id);
    const pendingType = resolution.isPending ? resolution.variables.type : undefined;
    const sharedProps = {isCompact: true, isDisabled: isOffline || resolution.isPending, style: styles.button};

    // Awaits the mutation, because the reloaded queue unmounts this card before the callbacks of `mutate` would run.
    async function resolveCase(type: 'hide' | 'dismiss'): Promise<void> {
        try {
            await resolution.mutateAsync({type});
            showToast(`${type === 'hide' ? 'Hidden' : 'Dismissed'}. You can undo it in Resolved.`);
        } catch (error) {
            showError(error);
        }
    }

    async function hideTarget(): Promise<void> {
        if (
            await requestConfirmation({...HIDE_CONFIRMATIONS[target.type], confirmTitle: 'Hide', isDestructive: true})
        ) {
            await resolveCase('hide');
        }
    }

    return (
        <View style={styles.buttons}>
            <Button {...sharedProps} title="Hide" isLoading={pendingType === 'hide'} onPress={hideTarget} />
            <Button
                {...sharedProps}
                title="Dismiss"
                variant="secondary"
                isLoading={pendingType === 'dismiss'}
                onPress={() => resolveCase('dismiss')}
            />
            {canSuspend && (
                <Button
                    {...sharedProps}
                    title="Suspend user"
                    variant="destructive"
                    onPress={() =>
                        navigation.showModal('Moderation/SuspendUser', {
                            caseId: id,
                            displayName: target.owner.displayName,
                        })
                    }
                />
            )}
        </View>
    );
}
