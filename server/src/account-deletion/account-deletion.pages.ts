import {compilePage} from '../pages/page-layout.js';

export interface FormContext {
    title: string;
    email?: string;
    error?: string;
}

const ERROR = '{{#if error}}<p class="error" role="alert">{{error}}</p>{{/if}}';

const INTRODUCTION = `
<h1>{{title}}</h1>
<p>This deletes your profile, dishes, photos, videos, competition entries and messages, and it can't be undone.
Your votes stay counted, without your name.</p>`;

export const renderEmailPage = compilePage<FormContext>(`
${INTRODUCTION}
<p>In the app, you can do the same in Settings.</p>
<form method="post" action="/delete-account/code">
<label for="email">Email address of your account</label>
<input id="email" name="email" type="email" autocomplete="email" value="{{email}}" required>
${ERROR}
<button class="button">Email me a code</button>
</form>`);

export const renderCodePage = compilePage<FormContext>(`
${INTRODUCTION}
<form method="post" action="/delete-account">
<input name="email" type="hidden" value="{{email}}">
<label for="code">6-digit code that we sent to {{email}}</label>
<input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
${ERROR}
<button class="button">Delete my account</button>
</form>
<a class="button secondary" href="/delete-account">Start again</a>`);

export const renderDeletedPage = compilePage<FormContext>(`
<h1>{{title}}</h1>
<p>{{email}} no longer has a Cloche account. Everything that it posted is already hidden, and will be erased within 30 days.</p>`);
