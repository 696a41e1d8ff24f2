import {QueryObserver} from '@tanstack/react-query';

import type {Dish} from '../../entities/Dish';
import type {AccountContext, AccountService} from '../account/AccountContext';
import {getDishQueryKey} from '../dishes/dishQuery';
import {queryKeys} from '../query/queryKeys';
import {createBookmarksQuery} from './bookmarksQuery';

/** Holds the dish ids in order. The suffix is the format version. */
const INDEX_KEY = 'bookmarks.v1';

const BACKGROUND_STALE_TIME_MS = 15 * 60 * 1000;

/** Each dish has a key of its own, because Android cannot read a stored value above 2 MB. */
function getDishStorageKey(dishId: string): string {
    return `${INDEX_KEY}.${dishId}`;
}

/**
 * Keeps the bookmarked dishes in the query cache and on the device. They are stored apart from the persisted queries,
 * which expire and are evicted, so that every saved recipe opens offline.
 */
export class BookmarkCache implements AccountService {
    private readonly observer: QueryObserver<Dish[], Error, Dish[], Dish[], string[]>;
    private storedJsonByDishId = new Map<string, string>();
    private dishes: Dish[] | undefined;
    private lastWrite = Promise.resolve();

    constructor(private readonly context: AccountContext) {
        this.observer = new QueryObserver(context.queryClient, {
            ...createBookmarksQuery(context),
            staleTime: BACKGROUND_STALE_TIME_MS,
        });
    }

    async start(): Promise<void> {
        await this.restoreDishes().catch(this.recordError);
        this.observer.subscribe(({data}) => {
            if (data !== this.dishes) {
                this.dishes = data;
                this.lastWrite = this.lastWrite.then(() => this.storeDishes(data)).catch(this.recordError);
            }
        });
    }

    stop(): void {
        this.observer.destroy();
    }

    private async restoreDishes(): Promise<void> {
        const {queryClient, storage} = this.context;
        const index = await storage.getItem(INDEX_KEY);
        if (index === null) {
            return;
        }
        const dishIds: string[] = JSON.parse(index);
        const values = await Promise.all(dishIds.map(dishId => storage.getItem(getDishStorageKey(dishId))));

        const dishes: Dish[] = [];
        for (const json of values.filter(value => value !== null)) {
            const dish: Dish = JSON.parse(json);
            dishes.push(dish);
            this.storedJsonByDishId.set(dish.id, json);
            if (queryClient.getQueryData(getDishQueryKey(dish.id)) === undefined) {
                queryClient.setQueryData(getDishQueryKey(dish.id), dish, {updatedAt: 0});
            }
        }
        this.dishes = queryClient.setQueryData<Dish[]>(queryKeys.bookmarks, dishes, {updatedAt: 0});
    }

    /** `dishes` is undefined after a reset of the query cache, which must also clear the device. */
    private async storeDishes(dishes: Dish[] | undefined): Promise<void> {
        const {storage} = this.context;
        const jsonByDishId = new Map(dishes?.map(dish => [dish.id, JSON.stringify(dish)]));
        const changedEntries = [...jsonByDishId].filter(([id, json]) => json !== this.storedJsonByDishId.get(id));
        const removedIds = [...this.storedJsonByDishId.keys()].filter(id => !jsonByDishId.has(id));

        await Promise.all([
            ...removedIds.map(id => storage.removeItem(getDishStorageKey(id))),
            ...changedEntries.map(([id, json]) => storage.setItem(getDishStorageKey(id), json)),
            dishes
                ? storage.setItem(INDEX_KEY, JSON.stringify([...jsonByDishId.keys()]))
                : storage.removeItem(INDEX_KEY),
        ]);
        this.storedJsonByDishId = jsonByDishId;
    }

    private readonly recordError = (error: Error): void => this.context.platform.crashReporter.recordError(error);
}
