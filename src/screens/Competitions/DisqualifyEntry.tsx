import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowGroup} from '../../components/RowGroup';
import {TextField} from '../../components/TextField';
import {validateRequiredText} from '../../entities/TextValidation';
import {getEntryTitle, MAX_DISQUALIFICATION_REASON_LENGTH} from '../../entities/Entry';
import {getErrorMessage} from '../../entities/ErrorMessage';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useDiscardConfirmation} from '../../navigation/useDiscardConfirmation';
import {useNavigation} from '../../navigation/useNavigation';
import {useIsOffline} from '../../platform/useIsOffline';
import {useDisqualifyEntry} from '../../services/competitions/useCompetitionAdmin';
import {useFormDraft} from '../../services/forms/useFormDraft';
import {EntryThumbnail} from './EntryThumbnail';

export default function DisqualifyEntry({entry}: ScreenProps<'Competitions/DisqualifyEntry'>): ReactElement {
    const navigation = useNavigation();
    const isOffline = useIsOffline();
    const disqualification = useDisqualifyEntry(entry.id);
    const draft = useFormDraft(`disqualification.${entry.id}`, {reason: ''});
    const {reason} = draft.values;
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const reasonError = validateRequiredText(reason, MAX_DISQUALIFICATION_REASON_LENGTH, 'Tell the cook why.');
    useDiscardConfirmation(draft.hasChanges);

    function submitReason(): void {
        setHasSubmitted(true);
        if (reasonError === undefined) {
            disqualification.mutate(reason, {onSuccess: navigation.dismissModal});
        }
    }

    const footer = (
        <>
            {disqualification.isError && <Notice tone="error" message={getErrorMessage(disqualification.error)} />}
            <Button
                title="Disqualify"
                variant="destructive"
                isLoading={disqualification.isPending}
                isDisabled={isOffline}
                onPress={submitReason}
            />
        </>
    );

    return (
        <FormScreen offlineDetail="reconnect to save" footer={footer}>
            <RowGroup>
                <ListRow
                    leading={<EntryThumbnail entry={entry} />}
                    title={getEntryTitle(entry)}
                    subtitle={entry.owner.displayName}
                />
            </RowGroup>
            <TextField
                label="Reason"
                hint="The cook sees this. The entry loses its rank and any trophy, and those below it move up."
                value={reason}
                maxGraphemes={MAX_DISQUALIFICATION_REASON_LENGTH}
                error={hasSubmitted ? reasonError : undefined}
                multiline
                onChangeText={text => draft.changeValues({reason: text})}
            />
        </FormScreen>
    );
}

DisqualifyEntry.options = createScreenOptions({title: 'Disqualify entry'});
