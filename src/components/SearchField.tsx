import type {ReactElement} from 'react';
import {useIsLargeText} from './accessibilitySettings';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Input, type InputProps} from './Input';

interface Props extends InputProps {
    /** The accessible name and the default placeholder. */
    label: string;
    value: string;
    onChangeText: (text: string) => void;
}

export function SearchField({label, value, onChangeText, ...inputProps}: Props): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <Input
            role="searchbox"
            aria-label={label}
            placeholder={isLargeText ? 'Search' : label}
            value={value}
            onChangeText={onChangeText}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            leading={<Icon name="search" size={18} color="textMuted" />}
            trailing={
                value !== '' && (
                    <IconButton
                        icon="circle-x"
                        label="Clear search"
                        color="textMuted"
                        onPress={() => onChangeText('')}
                    />
                )
            }
            {...inputProps}
        />
    );
}
