import {createTheme, ThemeProvider, type CreateThemeOptions} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {useColorScheme} from 'react-native';
import {darkColors, lightColors, type ThemeColors} from './colors';
import {spacing} from './metrics';

/** Adds the color keys that the @rneui components read. */
function extendColors(colors: ThemeColors): CreateThemeOptions['lightColors'] {
    return {
        ...colors,
        black: colors.text,
        white: colors.surface,
        divider: colors.border,
        disabled: colors.border,
        error: colors.negative,
        success: colors.positive,
    };
}

const themeOptions = {lightColors: extendColors(lightColors), darkColors: extendColors(darkColors), spacing};
const lightTheme = createTheme({...themeOptions, mode: 'light'});
const darkTheme = createTheme({...themeOptions, mode: 'dark'});

export function AppThemeProvider({children}: PropsWithChildren): ReactElement {
    const colorScheme = useColorScheme();

    return <ThemeProvider theme={colorScheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeProvider>;
}
