/// <reference types="vite/types/importMeta.d.ts" />

declare const __API_URL__: string;
declare const __CONTROL_URL__: string;

declare module '*?url' {
    const url: string;
    export default url;
}
