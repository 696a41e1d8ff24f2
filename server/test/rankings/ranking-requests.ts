import type {ApiClient} from '../support/api-client.js';

export async function getStandings(api: ApiClient, query = '') {
    const {body} = await api.get(`/rankings?${query}`);
    return body.items;
}

/** Each row as `[rank, dish title or chef name]`. */
export async function getRanks(api: ApiClient, query = '') {
    const standings = await getStandings(api, query);
    return standings.map(({rank, dish, chef}) => [rank, dish?.title ?? chef.displayName]);
}
