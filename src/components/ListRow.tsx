import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {View, type AccessibilityProps} from 'react-native';
import {sizes, spacing} from '../styles/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-expanded'> {
    title: string;
    subtitle?: string;
    /** Maximum line count of `title` and of `subtitle`; 0 is unlimited. */
    numberOfLines?: number;
    icon?: IconName;
    leading?: ReactNode;
    value?: string;
    /** Non-interactive content at the end of the row's touch area. */
    trailing?: ReactNode;
    /** A control of its own, such as a button, beside the row's touch area. */
    action?: ReactNode;
    hasChevron?: boolean;
    isDestructive?: boolean;
    isHighlighted?: boolean;
    isDisabled?: boolean;
    /** The accessible name. Defaults to the row's text. */
    label?: string;
    onPress?: () => void;
}

const ROW_PADDING = spacing.md + 2;

const useStyles = makeStyles(({colors}) => ({
    row: {flexDirection: 'row', alignItems: 'center'},
    highlightedRow: {backgroundColor: colors.primaryMuted},
    content: {
        flex: 1,
        minHeight: sizes.button,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: ROW_PADDING,
        paddingVertical: spacing.sm + 2,
    },
    texts: {flex: 1},
    value: {maxWidth: '45%'},
    action: {maxWidth: '50%', paddingRight: ROW_PADDING},
}));

export function ListRow({
    title,
    subtitle,
    numberOfLines = 2,
    icon,
    leading,
    value,
    trailing,
    action,
    hasChevron,
    isDestructive,
    isHighlighted,
    isDisabled,
    label,
    onPress,
    ...accessibilityProps
}: ListRowProps): ReactElement {
    const styles = useStyles();

    const content = (
        <>
            {icon && <Icon name={icon} color={isDestructive ? 'negative' : 'textMuted'} />}
            {leading}
            <View style={styles.texts}>
                <Text
                    variant={subtitle || leading ? 'bodyStrong' : 'body'}
                    color={isDestructive ? 'negative' : 'text'}
                    numberOfLines={numberOfLines}>
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text variant="caption" color="textMuted" numberOfLines={numberOfLines}>
                        {subtitle}
                    </Text>
                )}
            </View>
            {value !== undefined && (
                <Text color="textMuted" align="right" numberOfLines={2} style={styles.value}>
                    {value}
                </Text>
            )}
            {trailing}
            {hasChevron && <Icon name="chevron-right" size={18} color="textMuted" />}
        </>
    );

    return (
        <View style={[styles.row, isHighlighted && styles.highlightedRow]}>
            {onPress ? (
                <Touchable
                    aria-label={label}
                    isDisabled={isDisabled}
                    onPress={() => onPress()}
                    style={styles.content}
                    {...accessibilityProps}>
                    {content}
                </Touchable>
            ) : (
                <View accessible role="group" aria-label={label} style={styles.content}>
                    {content}
                </View>
            )}
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );
}
