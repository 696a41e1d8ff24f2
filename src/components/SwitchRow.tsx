import {Switch} from '@rneui/themed';
import type {ReactElement} from 'react';
import {spacing} from '../styles/metrics';
import {ListRow, type ListRowProps} from './ListRow';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
}

export function SwitchRow({isOn, onChange, isDisabled, ...rowProps}: Props): ReactElement {
    return (
        <ListRow
            {...rowProps}
            numberOfLines={0}
            action={
                <Switch
                    aria-label={rowProps.title}
                    value={isOn}
                    disabled={isDisabled}
                    hitSlop={spacing.sm}
                    onValueChange={onChange}
                />
            }
        />
    );
}
