import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {radii, spacing} from '../styles/metrics';

interface Props extends ViewProps {
    /** False for content that reaches the border, such as rows and photos. */
    isPadded?: boolean;
}

const useStyles = makeStyles(({colors}) => ({
    card: {
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
    padded: {padding: spacing.md + 2, gap: spacing.sm},
}));

export function Card({isPadded = true, style, ...viewProps}: Props): ReactElement {
    const styles = useStyles();

    return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}
