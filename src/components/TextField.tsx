import type {ReactElement} from 'react';
import {countCharacters} from '../utils/countCharacters';
import {Field} from './Field';
import {Input, type InputProps} from './Input';

interface Props extends InputProps {
    label: string;
    value: string;
    /** Shows a counter. Longer input is kept, so that pasted text is never cut; the form must validate it. */
    maxGraphemes?: number;
    hint?: string;
    error?: string | null;
    isLabelHidden?: boolean;
}

export function TextField({
    label,
    value,
    maxGraphemes,
    hint,
    error,
    isLabelHidden,
    ...inputProps
}: Props): ReactElement {
    const counter = maxGraphemes === undefined ? undefined : {count: countCharacters(value), limit: maxGraphemes};
    const isOverLimit = counter !== undefined && counter.count > counter.limit;

    return (
        <Field label={isLabelHidden ? undefined : label} counter={counter} hint={hint} error={error}>
            <Input
                aria-label={label}
                accessibilityHint={error || hint}
                value={value}
                isInvalid={Boolean(error) || isOverLimit}
                {...inputProps}
            />
        </Field>
    );
}
