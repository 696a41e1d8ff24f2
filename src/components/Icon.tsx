import {Lucide, type LucideIconName} from '@react-native-vector-icons/lucide/static';
import type {ReactElement} from 'react';
import type {ColorName} from '../styles/colors';
import {useColors} from '../styles/useColors';

export type IconName = LucideIconName;

interface Props {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({name, size = 20, color = 'text'}: Props): ReactElement {
    const colors = useColors();

    return <Lucide aria-hidden name={name} size={size} color={colors[color]} />;
}
