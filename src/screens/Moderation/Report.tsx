import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {CheckboxRow} from '../../components/CheckboxRow';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {getErrorMessage} from '../../entities/ErrorMessage';
import {LABEL_BY_REASON} from '../../entities/Moderation';
import {listReportReasons, MAX_NOTE_LENGTH, type ReportReason, type ReportTarget} from '../../entities/Report';
import {validateLength} from '../../entities/TextValidation';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useDiscardConfirmation} from '../../navigation/useDiscardConfirmation';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useIsOffline} from '../../platform/useIsOffline';
import {useFormDraft} from '../../services/forms/useFormDraft';
import {useCreateReport} from '../../services/moderation/useCreateReport';

interface ReportValues {
    reason?: ReportReason;
    note: string;
}

const NOUN_BY_TARGET_TYPE: Record<ReportTarget['targetType'], string> = {
    dish: 'dish',
    matchup: 'dish',
    user: 'member',
    message: 'message',
};

const DESCRIPTION_BY_REASON: Record<ReportReason, string> = {
    not_homemade: "A restaurant plate, or someone else's picture",
    offensive: 'Harassment, hate, threats or sexual content',
    spam: 'Ads, scams or vote begging',
    other: 'Tell us more in the note',
};

export default function Report({target}: ScreenProps<'Moderation/Report'>): ReactElement {
    const navigation = useNavigation();
    const {showToast} = useOverlays();
    const isOffline = useIsOffline();
    const creation = useCreateReport();
    const draft = useFormDraft<ReportValues>(`report.${JSON.stringify(target)}`, {note: ''});
    const {reason, note} = draft.values;
    const noteError = validateLength(note, MAX_NOTE_LENGTH);
    useDiscardConfirmation(note !== '', "Your report won't be sent.");

    function finishReport(): void {
        navigation.dismissModal();
        showToast('Thanks. A moderator will take a look.');
    }

    const footer = (
        <>
            {creation.isError && <Notice tone="error" message={getErrorMessage(creation.error)} />}
            <Button
                title="Send report"
                isLoading={creation.isPending}
                isDisabled={isOffline || reason === undefined || noteError !== undefined}
                onPress={() => reason && creation.mutate({...target, reason, note}, {onSuccess: finishReport})}
            />
        </>
    );

    return (
        <FormScreen offlineDetail="reconnect to send" footer={footer}>
            <Text role="heading" variant="title">
                {`What's wrong with this ${NOUN_BY_TARGET_TYPE[target.targetType]}?`}
            </Text>
            <RowGroup>
                {listReportReasons(target).map(option => (
                    <CheckboxRow
                        key={option}
                        role="radio"
                        title={LABEL_BY_REASON[option]}
                        subtitle={DESCRIPTION_BY_REASON[option]}
                        isChecked={option === reason}
                        onChange={() => draft.changeValues({reason: option})}
                    />
                ))}
            </RowGroup>
            <TextField
                label="Note (optional)"
                hint="Only moderators read it. Nobody is told who sent the report."
                multiline
                value={note}
                maxGraphemes={MAX_NOTE_LENGTH}
                error={noteError}
                onChangeText={text => draft.changeValues({note: text})}
            />
        </FormScreen>
    );
}

Report.options = createScreenOptions({title: 'Report'});
