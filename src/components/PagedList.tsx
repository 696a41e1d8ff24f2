import {FlashList} from '@shopify/flash-list';
import type {UseInfiniteQueryResult, UseQueryResult} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect, useMemo, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getErrorMessage} from '../entities/ErrorMessage';
import {sizes, spacing} from '../styles/metrics';
import {useColors} from '../styles/useColors';
import {useIsLargeText} from './accessibilitySettings';
import {Notice} from './Notice';
import {QueryFallback} from './QueryFallback';
import {RowGroupItem} from './RowGroupItem';
import {useRefreshControl} from './useRefreshControl';

type PagingState = Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'> & {
    fetchNextPage(): Promise<unknown>;
};

interface Props<Item> {
    /** An ordinary query is a list with one page. */
    query: (UseQueryResult<Item[], unknown> | UseInfiniteQueryResult<Item[], unknown>) & Partial<PagingState>;
    keyExtractor: (item: Item) => string;
    renderItem: (item: Item, index: number) => ReactElement;
    /** `grouped`: divided rows in one card. `grid`: two columns, or one with large text. `cards`: one spaced column. */
    layout?: 'grouped' | 'grid' | 'cards';
    /** Scrolls with the list and is visible in every state. */
    header?: ReactNode;
    /** Number of leading items that `header` presents, and that the list therefore omits. */
    headerItemCount?: number;
    skeleton: ReactNode;
    empty: ReactNode;
    /** Refetches the data of `header` on pull to refresh. */
    onRefresh?: () => Promise<unknown>;
}

/** Half of the gap between grid columns. Every cell has it on both sides. */
const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
    content: {paddingHorizontal: sizes.screenMargin - CELL_PADDING, paddingTop: spacing.sm},
    cell: {paddingHorizontal: CELL_PADDING},
    spacedCell: {paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md},
    header: {gap: spacing.md},
    footer: {paddingHorizontal: CELL_PADDING, paddingTop: spacing.lg},
});

export function PagedList<Item>({
    query,
    keyExtractor,
    renderItem,
    layout = 'grouped',
    header,
    headerItemCount = 0,
    skeleton,
    empty,
    onRefresh,
}: Props<Item>): ReactElement {
    const colors = useColors();
    const isLargeText = useIsLargeText();
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));

    // An item whose sort key changed between two requests can be in both pages.
    const items = useMemo(() => {
        const pageItems = query.data ?? [];
        return [...new Map(pageItems.map(item => [keyExtractor(item), item])).values()];
    }, [query.data, keyExtractor]);
    const rows = items.slice(headerItemCount);

    // The list reports its end only once, possibly during a refetch, so the request waits until the query is idle.
    const [itemCountAtEnd, setItemCountAtEnd] = useState<number>();
    const {fetchNextPage, hasNextPage, isFetching, isFetchNextPageError} = query;
    const isNextPageDue = itemCountAtEnd === items.length && hasNextPage && !isFetching && !isFetchNextPageError;
    useEffect(() => {
        if (isNextPageDue) {
            void fetchNextPage?.();
        }
    }, [isNextPageDue, fetchNextPage, query.dataUpdatedAt]);

    function renderCell({item, index}: {item: Item; index: number}): ReactElement {
        const content = renderItem(item, index);
        if (layout !== 'grouped') {
            return <View style={styles.spacedCell}>{content}</View>;
        }
        return (
            <View style={styles.cell}>
                <RowGroupItem index={index} rowCount={rows.length}>
                    {content}
                </RowGroupItem>
            </View>
        );
    }

    function renderFooter(): ReactNode {
        if (query.isFetchingNextPage) {
            return <ActivityIndicator accessible accessibilityLabel="Loading more" color={colors.textMuted} />;
        }
        if (isFetchNextPageError) {
            return (
                <Notice
                    tone="error"
                    message={getErrorMessage(query.error)}
                    action={{title: 'Retry', onPress: () => fetchNextPage?.()}}
                />
            );
        }
        return null;
    }

    return (
        <FlashList
            data={rows}
            keyExtractor={keyExtractor}
            renderItem={renderCell}
            numColumns={layout === 'grid' && !isLargeText ? 2 : 1}
            ListHeaderComponent={header ? <View style={[styles.spacedCell, styles.header]}>{header}</View> : null}
            ListEmptyComponent={
                <View style={styles.cell}>
                    {query.data ? items.length === 0 && empty : <QueryFallback query={query} skeleton={skeleton} />}
                </View>
            }
            ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
            onEndReached={() => setItemCountAtEnd(items.length)}
            onEndReachedThreshold={1}
            refreshControl={refreshControl}
            // Enabled, it would keep items that a refresh prepends above the viewport.
            maintainVisibleContentPosition={{disabled: true}}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + spacing.sm}]}
        />
    );
}
