import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';

import type {DatePickerProps} from '../NativeViews';

export function IosDatePicker(props: DatePickerProps): ReactElement {
    const {value, accessibilityLabel, accentColor, onChange} = props;
    return (
        <DateTimePicker
            mode="datetime"
            display="compact"
            value={value}
            accentColor={accentColor}
            accessibilityLabel={accessibilityLabel}
            onValueChange={(_event, date) => onChange(date)}
        />
    );
}
