import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {getErrorMessage} from '../../entities/ErrorMessage';
import {MAX_SUSPENSION_REASON_LENGTH} from '../../entities/Moderation';
import {validateLength} from '../../entities/TextValidation';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useDiscardConfirmation} from '../../navigation/useDiscardConfirmation';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useFormDraft} from '../../services/forms/useFormDraft';
import {useResolveCase} from '../../services/moderation/useModeration';

export default function SuspendUser({caseId, displayName}: ScreenProps<'Moderation/SuspendUser'>): ReactElement {
    const navigation = useNavigation();
    const {showToast} = useOverlays();
    const isOffline = useIsOffline();
    const resolution = useResolveCase(caseId);
    const draft = useFormDraft(`suspension.${caseId}`, {reason: ''});
    const {reason} = draft.values;
    const lengthError = validateLength(reason, MAX_SUSPENSION_REASON_LENGTH);
    useDiscardConfirmation(draft.hasChanges, "The member won't be suspended.");

    function finishSuspension(): void {
        navigation.dismissModal();
        showToast('Suspended. You can undo it in Resolved.');
    }

    const footer = (
        <Button
            title="Suspend"
            variant="destructive"
            isLoading={resolution.isPending}
            isDisabled={isOffline || reason.trim() === '' || lengthError !== undefined}
            onPress={() => resolution.mutate({type: 'suspend', reason}, {onSuccess: finishSuspension})}
        />
    );

    return (
        <FormScreen offlineDetail="reconnect to moderate" footer={footer}>
            <Text role="heading" variant="title">{`Suspend ${displayName}?`}</Text>
            <Text color="textMuted">
                They can still sign in and browse, but not post, vote or send messages. Their profile and dishes
                disappear, and their competition entries are disqualified.
            </Text>
            <TextField
                label="Reason"
                hint="The member sees these words."
                multiline
                value={reason}
                maxGraphemes={MAX_SUSPENSION_REASON_LENGTH}
                error={lengthError ?? (resolution.isError ? getErrorMessage(resolution.error) : undefined)}
                onChangeText={text => draft.changeValues({reason: text})}
            />
        </FormScreen>
    );
}

SuspendUser.options = createScreenOptions({title: 'Suspend user'});
