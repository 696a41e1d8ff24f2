import {expect, it} from 'vitest';
import {setUpTestServer} from './support/test-server.js';

const server = setUpTestServer({IOS_STORE_URL: 'https://store.example/cloche'});

async function getDishPage(overrides = {}) {
    const dish = await server.factories.createDish(overrides);
    return {dish, ...(await server.getClient().get(`/share/dishes/${dish.id}`))};
}

it('serves the page as HTML without sign-in', async () => {
    expect((await getDishPage()).headers.get('content-type')).toBe('text/html; charset=utf-8');
});

it('has Open Graph tags for the title and the picture', async () => {
    const {body, dish} = await getDishPage({title: 'Miso Short Rib'});

    expect(body).toContain('<meta property="og:title" content="Miso Short Rib">');
    expect(body).toContain(`<meta property="og:image" content="${server.url}/media/${dish.mediaKey}/detail.jpg">`);
});

it('links to the dish in the app', async () => {
    const {body, dish} = await getDishPage();

    expect(body).toContain(`href="cloche://dishes/${dish.id}"`);
});

it('does not name the chef', async () => {
    const owner = await server.factories.createUser({displayName: 'socarrat'});

    const {body} = await getDishPage({ownerId: owner.id, story: 'By socarrat'});

    expect(body).not.toMatch(new RegExp(`socarrat|${owner.id}`));
});

it('shows markup in a title as text', async () => {
    const {body} = await getDishPage({title: '"><script>alert(1)</script> {{dishId}}'});

    expect(body).toContain('<h1>&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt; {{dishId}}</h1>');
    expect(body).not.toContain('<script>');
});

it.each(['hidden', 'deleted'])('returns a 404 page without the title for a %s dish', async status => {
    expect(await getDishPage({title: 'Carbonara', status})).toMatchObject({
        status: 404,
        body: expect.not.stringContaining('Carbonara'),
    });
});
