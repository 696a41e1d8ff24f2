import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {TextField} from '../../components/TextField';
import {getEntriesCloseAt, MAX_TEXT_LENGTHS} from '../../entities/CompetitionForm';
import {hasErrors} from '../../entities/TextValidation';
import {createScreenOptions} from '../../navigation/options';
import type {ScreenProps} from '../../navigation/routes';
import {useDiscardConfirmation} from '../../navigation/useDiscardConfirmation';
import {useNavigation} from '../../navigation/useNavigation';
import {useOverlays} from '../../navigation/useOverlays';
import {useTopBar} from '../../navigation/useTopBar';
import {useIsOffline} from '../../platform/useIsOffline';
import {formatTime, formatWeekdayDate} from '../../utils/dates';
import {DateField} from './DateField';
import {ScopeField} from './ScopeField';
import {useCompetitionForm} from './useCompetitionForm';

const TEXT_FIELDS = [
    {name: 'title', label: 'Title', placeholder: 'One-Pan Wonders', autoCapitalize: 'words'},
    {name: 'theme', label: 'Theme', placeholder: 'What should everyone cook?', multiline: true},
    {name: 'rules', label: 'Rules', hint: 'Optional. The standard rules are shown below yours.', multiline: true},
    {name: 'prizeText', label: 'Prize', hint: 'Shown as you write it. Cloche handles no payments.'},
] as const;

export default function CompetitionEditor(source: ScreenProps<'Competitions/CompetitionEditor'>): ReactElement {
    const navigation = useNavigation();
    const {showToast} = useOverlays();
    const isOffline = useIsOffline();
    const isEditing = source.mode === 'edit';
    const {values, errors, hasChanges, isSaving, changeValues, submitForm} = useCompetitionForm(source, () => {
        navigation.dismissModal();
        showToast(isEditing ? 'Changes saved.' : 'Competition created.');
    });
    useDiscardConfirmation(hasChanges);
    useTopBar({title: isEditing ? 'Edit competition' : 'New competition'});

    const entriesCloseAt = getEntriesCloseAt(values).toJSDate().toISOString();
    const footer = (
        <>
            {hasErrors(errors) && <Notice tone="error" message={errors.form ?? 'Check the marked fields.'} />}
            <Button
                title={isEditing ? 'Save' : 'Create competition'}
                isLoading={isSaving}
                isDisabled={isOffline}
                onPress={submitForm}
            />
        </>
    );

    return (
        <FormScreen offlineDetail="reconnect to save" footer={footer}>
            {TEXT_FIELDS.map(({name, ...fieldProps}) => (
                <TextField
                    key={name}
                    {...fieldProps}
                    value={values[name]}
                    maxGraphemes={MAX_TEXT_LENGTHS[name]}
                    error={errors[name]}
                    onChangeText={text => changeValues({[name]: text})}
                />
            ))}
            <ScopeField scope={values.scope} regions={values.regions} error={errors.regions} onChange={changeValues} />
            <DateField
                label="Start"
                value={values.opensAt}
                hint="In your time zone."
                error={errors.opensAt}
                onChange={opensAt => changeValues({opensAt})}
            />
            <DateField
                label="End"
                value={values.votingEndsAt}
                hint={`Entries close 48 hours earlier, on ${formatWeekdayDate(entriesCloseAt)} at ${formatTime(entriesCloseAt)}.`}
                error={errors.votingEndsAt}
                onChange={votingEndsAt => changeValues({votingEndsAt})}
            />
        </FormScreen>
    );
}

CompetitionEditor.options = createScreenOptions();
