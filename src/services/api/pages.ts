export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

/** `cursor` is undefined for the first page. */
export type PageFetcher<Item> = (cursor: string | undefined) => Promise<Page<Item>>;

/** Follows the cursors to the last page. Use it only for a list whose length is bounded. */
export async function fetchAllPages<Item>(fetchPage: PageFetcher<Item>): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
        const page = await fetchPage(cursor);
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
    return items;
}
