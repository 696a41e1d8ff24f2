import {makeStyles} from '@rneui/themed';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {ModerationTarget} from '../../entities/Moderation';
import {radii, sizes, spacing} from '../../styles/metrics';

const LABEL_BY_TARGET_TYPE: Record<ModerationTarget['type'], string> = {dish: 'Story', user: 'Bio', message: 'Message'};

const COLLAPSED_LINE_COUNT = 4;
const MAX_UNCOLLAPSED_LENGTH = 200;

const useStyles = makeStyles(({colors}) => ({
    quote: {gap: spacing.xs, padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.background},
    toggle: {minHeight: sizes.touchTarget, justifyContent: 'center', marginBottom: -spacing.md},
}));

/** The reported story, bio or message. */
export function TargetText({target: {type, text}}: {target: ModerationTarget}): ReactElement | null {
    const styles = useStyles();
    const [isExpanded, setIsExpanded] = useState(false);
    const isCollapsible = text.length > MAX_UNCOLLAPSED_LENGTH;

    if (text === '') {
        return null;
    }
    return (
        <View style={styles.quote}>
            <Text variant="overline" color="textMuted">
                {LABEL_BY_TARGET_TYPE[type]}
            </Text>
            <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
            {isCollapsible && (
                <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
                    <Text variant="captionStrong" color="primary">
                        {isExpanded ? 'Show less' : 'Show all'}
                    </Text>
                </Touchable>
            )}
        </View>
    );
}
