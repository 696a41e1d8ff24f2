import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useIsOffline} from '../platform/useIsOffline';
import {useColors} from '../styles/useColors';

/** Shows the indicator only for a pull, not for background refetches. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
    const colors = useColors();
    const isOffline = useIsOffline();
    const [isRefreshing, setIsRefreshing] = useState(false);

    if (!onRefresh) {
        return undefined;
    }

    return (
        <RefreshControl
            // An offline refetch is paused, so its promise stays pending until the connection returns.
            refreshing={isRefreshing && !isOffline}
            onRefresh={() => {
                setIsRefreshing(true);
                onRefresh().finally(() => setIsRefreshing(false));
            }}
            tintColor={colors.textMuted}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
        />
    );
}
