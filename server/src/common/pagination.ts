import {z} from 'zod';
import {parseJson} from './parse-json.js';
import {idSchema, instantInputSchema} from './schemas.js';

/** Sorts before every id, so it is the cursor of a first page. */
export const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

export interface PageQuery<Key> {
    cursor?: Key;
    limit: number;
}

function decodeCursor(cursor: string): unknown {
    return parseJson(Buffer.from(cursor, 'base64url').toString());
}

/** The `cursor` and `limit` query parameters. `keySchema` is the tuple of the list's sort key. */
export function createPageQuerySchema<KeySchema extends z.ZodType>(
    keySchema: KeySchema,
): z.ZodObject<{cursor: z.ZodOptional<z.ZodType<z.output<KeySchema>>>; limit: z.ZodType<number>}> {
    const cursorSchema = z
        .string()
        .transform(decodeCursor)
        .pipe(keySchema as z.ZodType<z.output<KeySchema>>);
    return z.object({cursor: cursorSchema.optional(), limit: z.coerce.number().int().min(1).max(100).default(30)});
}

/** For the many lists whose sort key is a time and an id. */
export const newestFirstQuerySchema = createPageQuerySchema(z.tuple([instantInputSchema, idSchema]));
export type NewestFirstQuery = z.output<typeof newestFirstQuerySchema>;

export function createPageSchema<ItemSchema extends z.ZodType>(
    itemSchema: ItemSchema,
): z.ZodObject<{items: z.ZodArray<ItemSchema>; nextCursor: z.ZodNullable<z.ZodString>}> {
    return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}

/** Builds a page from up to `limit + 1` rows. The extra row only shows that another page exists. */
export function createPage<Row, Item>(
    rows: Row[],
    limit: number,
    getSortKey: (row: Row) => unknown[],
    toItem: (row: Row) => Item,
): Page<Item> {
    const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
    return {
        items: rows.slice(0, limit).map(row => toItem(row)),
        nextCursor: lastRow ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url') : null,
    };
}
