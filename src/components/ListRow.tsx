import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {type PressableProps, View} from 'react-native';
import {sizes, spacing} from '../styles/metrics';
import {useIsLargeText} from './accessibilitySettings';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ListRowProps extends Pick<
    PressableProps,
    'tabIndex' | 'role' | 'aria-checked' | 'aria-expanded' | 'aria-hidden'
> {
    title: string;
    subtitle?: string;
    /** Maximum line count of `title` and of `subtitle`; 0 is unlimited. Large text gets twice as many. */
    numberOfLines?: number;
    icon?: IconName;
    leading?: ReactNode;
    value?: string;
    /** Figures or a badge, at the end of the row. With large text they follow the subtitle. */
    details?: ReactNode;
    /** An icon at the end of the row's touch area. */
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
    details: {alignItems: 'flex-end'},
    stackedDetails: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
    action: {maxWidth: '50%', paddingRight: ROW_PADDING},
    // An icon button or a switch still fits beside the content, and a button with a title moves below it.
    wrappingRow: {flexWrap: 'wrap'},
    wideContent: {flexBasis: '72%', minWidth: '72%'},
    wrappingAction: {maxWidth: '100%', marginLeft: 'auto', paddingLeft: spacing.xs, paddingVertical: spacing.xs},
}));

export function ListRow({
    title,
    subtitle,
    numberOfLines = 2,
    icon,
    leading,
    value,
    details,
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
    const isLargeText = useIsLargeText();
    const lineCount = isLargeText ? 2 * numberOfLines : numberOfLines;
    const contentStyle = [styles.content, isLargeText && styles.wideContent];

    const content = (
        <>
            {icon && !isLargeText && <Icon name={icon} color={isDestructive ? 'negative' : 'textMuted'} />}
            {leading}
            <View style={styles.texts}>
                <Text
                    variant={subtitle || leading ? 'bodyStrong' : 'body'}
                    color={isDestructive ? 'negative' : 'text'}
                    numberOfLines={lineCount}>
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text variant="caption" color="textMuted" numberOfLines={lineCount}>
                        {subtitle}
                    </Text>
                )}
                {isLargeText && value !== undefined && <Text color="textMuted">{value}</Text>}
                {isLargeText && details && <View style={styles.stackedDetails}>{details}</View>}
            </View>
            {!isLargeText && value !== undefined && (
                <Text color="textMuted" align="right" numberOfLines={2} style={styles.value}>
                    {value}
                </Text>
            )}
            {!isLargeText && details && <View style={styles.details}>{details}</View>}
            {trailing}
            {hasChevron && <Icon name="chevron-right" size={18} color="textMuted" />}
        </>
    );

    return (
        <View style={[styles.row, isLargeText && styles.wrappingRow, isHighlighted && styles.highlightedRow]}>
            {onPress ? (
                <Touchable
                    aria-label={label}
                    isDisabled={isDisabled}
                    onPress={() => onPress()}
                    style={contentStyle}
                    {...accessibilityProps}>
                    {content}
                </Touchable>
            ) : (
                <View accessible role="group" aria-label={label} style={contentStyle}>
                    {content}
                </View>
            )}
            {action ? <View style={[styles.action, isLargeText && styles.wrappingAction]}>{action}</View> : null}
        </View>
    );
}
