import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {Field} from '../../components/Field';
import {Icon} from '../../components/Icon';
import {usePlatform} from '../../platform/PlatformContext';
import {radii, sizes, spacing} from '../../styles/metrics';
import {useColors} from '../../styles/useColors';

interface Props {
    label: string;
    value: DateTime;
    hint: string;
    error?: string;
    onChange(value: DateTime): void;
}

const styles = StyleSheet.create({
    box: {
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingVertical: 0,
        borderRadius: radii.field,
    },
});

export function DateField({label, value, hint, error, onChange}: Props): ReactElement {
    const {DatePicker} = usePlatform().views;
    const colors = useColors();
    return (
        <Field label={label} hint={hint} error={error}>
            <Card style={[styles.box, error !== undefined && {borderColor: colors.negative}]}>
                <Icon name="calendar" color="textMuted" />
                <DatePicker
                    accessibilityLabel={label}
                    value={value.toJSDate()}
                    textColor={colors.text}
                    accentColor={colors.primary}
                    onChange={date => onChange(DateTime.fromJSDate(date).startOf('minute'))}
                />
            </Card>
        </Field>
    );
}
