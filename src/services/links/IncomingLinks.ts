import {createStore} from 'zustand/vanilla';

import type {Links} from '../../platform/Links';

const DISH_URL_PATTERN = /^cloche:\/\/dishes\/([0-9a-f-]{36})\/?(?:[?#]|$)/i;

/** Holds the dish of the latest `cloche://` link until a signed-in screen opens it. */
export class IncomingLinks {
    readonly store = createStore<{pendingDishId: string | null}>(() => ({pendingDishId: null}));

    constructor(links: Links) {
        links.subscribe(url => this.receiveUrl(url));
        void links.getInitialUrl().then(url => this.receiveUrl(url));
    }

    clearPendingDish(): void {
        this.store.setState({pendingDishId: null});
    }

    private receiveUrl(url: string | null): void {
        const dishId = url?.match(DISH_URL_PATTERN)?.[1];
        if (dishId) {
            this.store.setState({pendingDishId: dishId.toLowerCase()});
        }
    }
}
