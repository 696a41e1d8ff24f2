import {Injectable} from '@nestjs/common';
import sql, {type Sql} from 'sql-template-tag';
import type {NewestFirstQuery} from '../common/pagination.js';
import {paginateDescending} from '../common/pagination.sql.js';
import {isDishVisible} from '../common/visibility.js';
import {Database} from '../database/database.js';
import type {DishRow} from '../dishes/dishes.repository.js';
import {DISH_COLUMNS} from '../dishes/dishes.sql.js';
import type {Bookmark} from './bookmark.entity.js';

function selectFromVisibleBookmarks(columns: Sql, userId: string): Sql {
    return sql`
        SELECT ${columns} FROM bookmarks bookmark JOIN dishes dish ON dish.id = bookmark.dish_id
        WHERE bookmark.user_id = ${userId} AND ${isDishVisible('dish', userId)}`;
}

@Injectable()
export class BookmarksRepository {
    constructor(private readonly database: Database) {}

    async lockBookmarks(userId: string): Promise<void> {
        await this.database.acquireLocks([`bookmarks:${userId}`]);
    }

    /** Returns false when the bookmark exists. */
    async insertBookmark({dishId, userId, createdAt}: Bookmark): Promise<boolean> {
        const rowCount = await this.database.execute(sql`
            INSERT INTO bookmarks (dish_id, user_id, created_at) VALUES (${dishId}, ${userId}, ${createdAt})
            ON CONFLICT DO NOTHING`);
        return rowCount === 1;
    }

    async deleteBookmark(dishId: string, userId: string): Promise<void> {
        await this.database.execute(sql`DELETE FROM bookmarks WHERE dish_id = ${dishId} AND user_id = ${userId}`);
    }

    async deleteBookmarksOfDish(dishId: string): Promise<void> {
        await this.database.execute(sql`DELETE FROM bookmarks WHERE dish_id = ${dishId}`);
    }

    async countVisibleBookmarks(userId: string): Promise<number> {
        const {count} = await this.database.queryRow<{count: number}>(
            selectFromVisibleBookmarks(sql`count(*)::int AS count`, userId),
        );
        return count;
    }

    findBookmarkedDishes(userId: string, query: NewestFirstQuery): Promise<(DishRow & {bookmarkedAt: Date})[]> {
        return this.database.queryRows(sql`
            ${selectFromVisibleBookmarks(sql`${DISH_COLUMNS}, bookmark.created_at AS bookmarked_at`, userId)}
                ${paginateDescending(['bookmark.created_at', 'bookmark.dish_id'], query)}`);
    }
}
