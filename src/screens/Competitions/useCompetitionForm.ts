import {DateTime} from 'luxon';
import {useState} from 'react';

import {
    type CompetitionErrors,
    type CompetitionValues,
    createDefaultValues,
    createRepeatedValues,
    getCompetitionErrors,
    parseValues,
    serializeValues,
    toCompetitionInput,
    validateCompetition,
} from '../../entities/CompetitionForm';
import {hasErrors} from '../../entities/TextValidation';
import type {ScreenProps} from '../../navigation/routes';
import {useSaveCompetition} from '../../services/competitions/useCompetitionAdmin';
import {useFormDraft} from '../../services/forms/useFormDraft';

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
    return mode === 'edit' ? parseValues(competition) : createRepeatedValues(competition, DateTime.now());
}

export function useCompetitionForm(source: Source, onSaved: () => void): CompetitionForm {
    const [initialValues] = useState(() => serializeValues(createInitialValues(source)));
    const draft = useFormDraft(`competition.${source.mode}.${source.competition?.id ?? ''}`, initialValues);
    const values = parseValues(draft.values);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const saving = useSaveCompetition(source.mode === 'edit' ? source.competition?.id : undefined);
    const validationErrors = validateCompetition(values);

    return {
        values,
        errors: {...(saving.isError && getCompetitionErrors(saving.error)), ...(hasSubmitted && validationErrors)},
        hasChanges: draft.hasChanges,
        isSaving: saving.isPending,
        changeValues(changes) {
            draft.changeValues(serializeValues({...values, ...changes}));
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
