import '@rneui/themed';
import type {ThemeColors} from '../styles/colors';

declare module '@rneui/themed' {
    export interface Colors extends Omit<ThemeColors, 'primary' | 'background'> {}
}
