import {compilePage} from '../pages/page-layout.js';

interface StoreLinks {
    iosStoreUrl?: string;
    androidStoreUrl?: string;
}

const STORE_BUTTONS = `
{{#if iosStoreUrl}}<a class="button secondary" href="{{iosStoreUrl}}">Get Cloche for iPhone</a>{{/if}}
{{#if androidStoreUrl}}<a class="button secondary" href="{{androidStoreUrl}}">Get Cloche for Android</a>{{/if}}`;

export const renderDishPage = compilePage<StoreLinks & {dishId: string; imageUrl: string}>(`
<img src="{{imageUrl}}" alt="">
<h1>{{title}}</h1>
<p>Cooked at home and judged blind on Cloche.</p>
<a class="button" href="cloche://dishes/{{dishId}}">Open in Cloche</a>
${STORE_BUTTONS}`);

export const renderMissingDishPage = compilePage<StoreLinks>(`
<h1>{{title}}</h1>
<p>It may have been removed. There are plenty more to judge in the app.</p>
${STORE_BUTTONS}`);
