import {makeStyles} from '@rneui/themed';
import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsOffline} from '../platform/useIsOffline';
import {OfflineBanner} from './OfflineBanner';

export interface ScreenProps {
    offlineDetail?: string;
}

const useStyles = makeStyles(({colors}) => ({
    screen: {flex: 1, backgroundColor: colors.background},
}));

/** The root of every screen. Its scrolling content applies the screen margin and the bottom inset. */
export function Screen({offlineDetail, children}: PropsWithChildren<ScreenProps>): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isOffline = useIsOffline();

    return (
        <View style={[styles.screen, {paddingTop: insets.top}]}>
            {isOffline && <OfflineBanner detail={offlineDetail} />}
            {children}
        </View>
    );
}
