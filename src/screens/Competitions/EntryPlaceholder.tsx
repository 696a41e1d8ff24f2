import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {Icon} from '../../components/Icon';
import type {Entry} from '../../entities/Entry';
import {radii} from '../../styles/metrics';

interface Props {
    entry: Entry;
    style: StyleProp<ViewStyle>;
}

const useStyles = makeStyles(({colors}) => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.thumbnail,
        backgroundColor: colors.surfaceMuted,
    },
}));

/** Replaces the picture of an entry whose dish cannot be shown. */
export function EntryPlaceholder({entry, style, children}: PropsWithChildren<Props>): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.frame, style]}>
            <Icon name={entry.status === 'pending' ? 'hourglass' : 'eye-off'} color="textMuted" />
            {children}
        </View>
    );
}
