import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useAccount} from '../ServicesContext';

interface FormDraft<Values> {
    values: Values;
    hasChanges: boolean;
    changeValues(changes: Partial<Values>): void;
}

/**
 * The state of a form, which must be JSON. If the app is killed or the session expires while the form is open, the next
 * form with the same `formKey` starts with the changed fields.
 */
export function useFormDraft<Values extends object>(formKey: string, savedValues: Values): FormDraft<Values> {
    const {formDrafts} = useAccount().services;
    const changes = useStore(formDrafts.store, ({changesByFormKey}) => changesByFormKey[formKey]);
    const values = {...savedValues, ...changes};

    // An ended session also unmounts the form, but the account's storage ignores writes by then.
    useEffect(() => () => formDrafts.removeChanges(formKey), [formDrafts, formKey]);

    return {
        values,
        hasChanges: JSON.stringify(values) !== JSON.stringify(savedValues),
        changeValues: newChanges => formDrafts.addChanges(formKey, newChanges),
    };
}
