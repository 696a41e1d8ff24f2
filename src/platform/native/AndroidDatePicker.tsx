import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet, Text} from 'react-native';

import {sizes} from '../../styles/metrics';
import type {DatePickerProps} from '../NativeViews';

const styles = StyleSheet.create({
    button: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});

/** Android has no combined picker, so the date dialog leads to the time dialog. */
export function AndroidDatePicker(props: DatePickerProps): ReactElement {
    const {value, accessibilityLabel, textColor, accentColor, onChange} = props;
    const formattedValue = DateTime.fromJSDate(value).toLocaleString(DateTime.DATETIME_MED);

    function openTimeDialog(date: Date): void {
        DateTimePickerAndroid.open({mode: 'time', value: date, onValueChange: (_event, time) => onChange(time)});
    }

    function openDateDialog(): void {
        DateTimePickerAndroid.open({
            mode: 'date',
            value,
            onValueChange: (_event, date) => openTimeDialog(date),
        });
    }

    return (
        <Pressable
            role="button"
            aria-label={accessibilityLabel}
            aria-valuetext={formattedValue}
            style={styles.button}
            onPress={openDateDialog}>
            {({pressed}) => <Text style={{color: pressed ? accentColor : textColor}}>{formattedValue}</Text>}
        </Pressable>
    );
}
