import type {ReactElement} from 'react';
import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'isDisabled'> {
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
    /** `radio` for one choice among several rows. */
    role?: 'checkbox' | 'radio';
}

const icons = {
    checkbox: {checked: 'square-check', unchecked: 'square'},
    radio: {checked: 'circle-dot', unchecked: 'circle'},
} as const;

export function CheckboxRow({isChecked, onChange, role = 'checkbox', ...rowProps}: Props): ReactElement {
    return (
        <ListRow
            {...rowProps}
            role={role}
            aria-checked={isChecked}
            numberOfLines={0}
            leading={
                <Icon
                    name={icons[role][isChecked ? 'checked' : 'unchecked']}
                    size={22}
                    color={isChecked ? 'primary' : 'textMuted'}
                />
            }
            onPress={() => onChange(!isChecked)}
        />
    );
}
