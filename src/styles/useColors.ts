import {useTheme} from '@rneui/themed';
import type {ThemeColors} from './colors';

/** For color props. Style sheets read the same colors through `makeStyles`. */
export function useColors(): ThemeColors {
    return useTheme().theme.colors;
}
