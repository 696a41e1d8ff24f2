import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {radii, spacing} from '../styles/metrics';
import {useIsLargeText} from './accessibilitySettings';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Logo} from './Logo';
import {Text} from './Text';

export interface EmptyStateProps {
    /** Defaults to the logo. */
    icon?: IconName;
    title: string;
    message: string;
    action?: ButtonProps;
    /** For a state that is one section of a screen. */
    isCompact?: boolean;
}

const SHORT_WINDOW_HEIGHT = 640;

const useStyles = makeStyles(({colors}) => ({
    container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xl},
    circle: {
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.sm,
        borderRadius: radii.full,
        backgroundColor: colors.primaryMuted,
    },
    wideContainer: {paddingHorizontal: spacing.sm},
    text: {maxWidth: 300},
    action: {marginTop: spacing.sm},
}));

export function EmptyState({icon, title, message, action, isCompact = false}: EmptyStateProps): ReactElement {
    const styles = useStyles();
    const {height} = useWindowDimensions();
    const isLargeText = useIsLargeText();
    const isSmall = isCompact || isLargeText || height < SHORT_WINDOW_HEIGHT;
    const diameter = isSmall ? 80 : 140;

    return (
        <View style={[styles.container, isLargeText && styles.wideContainer]}>
            <View style={[styles.circle, {width: diameter, height: diameter}]}>
                {icon ? <Icon name={icon} size={diameter * 0.42} color="primary" /> : <Logo size={diameter * 0.6} />}
            </View>
            <Text role="heading" variant={isSmall ? 'heading' : 'title'} align="center" style={styles.text}>
                {title}
            </Text>
            <Text color="textMuted" align="center" style={styles.text}>
                {message}
            </Text>
            {action && <Button {...action} style={styles.action} />}
        </View>
    );
}
