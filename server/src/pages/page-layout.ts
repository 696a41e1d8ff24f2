import Handlebars from 'handlebars';

const STYLES = `
    :root {
        color-scheme: light dark;
        --background: #fbf6ee; --surface: #fff; --border: #e5daca; --text: #231a14; --text-muted: #6b5d51;
        --primary: #bf3617; --on-primary: #fff; --negative: #a8282f;
    }
    @media (prefers-color-scheme: dark) {
        :root {
            --background: #16110e; --surface: #231c17; --border: #3d3229; --text: #f7efe4; --text-muted: #b5a697;
            --primary: #ff8360; --on-primary: #2a0f06; --negative: #ff8f8f;
        }
    }
    * { box-sizing: border-box; }
    body { max-width: 560px; margin: 0 auto; padding: 24px 16px; background: var(--background); color: var(--text);
        font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
    header, h1, h2 { font-family: Georgia, serif; font-weight: 600; line-height: 1.2; }
    header { display: flex; align-items: center; gap: 8px; margin-bottom: 24px; font-size: 24px; }
    header svg { fill: var(--primary); }
    h2 { margin: 24px 0 4px; font-size: 20px; }
    p { margin: 8px 0; color: var(--text-muted); }
    a { color: var(--primary); }
    img { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: cover; border-radius: 20px; }
    label { display: block; margin: 16px 0 4px; font-weight: 600; }
    input { width: 100%; padding: 13px 16px; border: 1px solid var(--border); border-radius: 14px;
        background: var(--surface); color: inherit; font: inherit; }
    .button { display: block; width: 100%; margin: 16px 0; padding: 13px; border: 0; border-radius: 25px; cursor: pointer;
        background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; text-align: center;
        text-decoration: none; }
    .button.secondary { background: var(--surface); color: var(--text); outline: 1px solid var(--border); }
    .error { color: var(--negative); }`;

interface PageContext {
    title: string;
    openGraph?: Record<string, string>;
}

/** Compiles a public web page around the Handlebars template `body`. Every `{{value}}` is escaped. */
export function compilePage<Context>(body: string): (context: Context & PageContext) => string {
    return Handlebars.compile(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}} · Cloche</title>
{{#each openGraph}}<meta property="og:{{@key}}" content="{{this}}">{{/each}}
<style>${STYLES}</style>
</head>
<body>
<header>
<svg width="32" height="32" viewBox="0 0 32 32" aria-hidden="true">
<circle cx="16" cy="6" r="2.2"/><path d="M3.5 22a12.5 12.5 0 0 1 25 0z"/><rect x="1" y="24" width="30" height="3" rx="1.5"/>
</svg>
Cloche
</header>
<main>${body}</main>
</body>
</html>`);
}
