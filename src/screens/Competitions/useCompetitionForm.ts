import {DateTime} from 'luxon';
import {useState} from 'react';

import {
    type CompetitionErrors,
    type CompetitionValues,
    createDefaultValues,
    createRepeatedValues,
    getCompetitionErrors,
    getSavedValues,
    toCompetitionInput,
    validateCompetition,
} from '../../entities/CompetitionForm';
import {hasErrors} from '../../entities/TextValidation';
import type {ScreenProps} from '../../navigation/routes';
import {useSaveCompetition} from '../../services/competitions/useCompetitionAdmin';

type Source = ScreenProps<'Competitions/CompetitionEditor'>;

interface CompetitionForm {
    values: CompetitionValues;
    errors: CompetitionErrors;
    hasChanges: boolean;
    isSaving: boolean;
    changeValues(changes: Partial<CompetitionValues>): void;
    submitForm(): void;
}

function createInitialValues({mode, competition}: Source): CompetitionValues {
    if (!competition) {
        return createDefaultValues(DateTime.now());
    }
    return mode === 'edit' ? getSavedValues(competition) : createRepeatedValues(competition, DateTime.now());
}

export function useCompetitionForm(source: Source, onSaved: () => void): CompetitionForm {
    const [initialValues] = useState(() => createInitialValues(source));
    const [values, setValues] = useState(initialValues);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const saving = useSaveCompetition(source.mode === 'edit' ? source.competition?.id : undefined);
    const validationErrors = validateCompetition(values);

    return {
        values,
        errors: {...(saving.isError && getCompetitionErrors(saving.error)), ...(hasSubmitted && validationErrors)},
        hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
        isSaving: saving.isPending,
        changeValues(changes) {
            setValues(currentValues => ({...currentValues, ...changes}));
            if (saving.isError) {
                saving.reset();
            }
        },
        submitForm() {
            setHasSubmitted(true);
            if (!hasErrors(validationErrors)) {
                saving.mutate(toCompetitionInput(values), {onSuccess: onSaved});
            }
        },
    };
}
