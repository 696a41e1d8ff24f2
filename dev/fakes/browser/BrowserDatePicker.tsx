import {DateTime} from 'luxon';
import type {CSSProperties, ReactElement} from 'react';

import type {DatePickerProps} from '../../../src/platform/NativeViews';

const inputStyle: CSSProperties = {
    minHeight: 44,
    border: 'none',
    background: 'none',
    fontFamily: 'inherit',
    fontSize: 15,
    colorScheme: 'light dark',
};

function formatInputValue(date: Date): string {
    return DateTime.fromJSDate(date).toFormat("yyyy-MM-dd'T'HH:mm");
}

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
    const {value, accessibilityLabel, textColor, accentColor, onChange} = props;
    return (
        <input
            type="datetime-local"
            aria-label={accessibilityLabel}
            value={formatInputValue(value)}
            style={{...inputStyle, color: textColor, accentColor}}
            onChange={event => {
                if (event.target.value !== '') {
                    onChange(new Date(event.target.value));
                }
            }}
        />
    );
}
