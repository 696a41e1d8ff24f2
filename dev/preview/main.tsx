import {createRoot} from 'react-dom/client';

import {loadFonts} from './loadFonts';
import {DesktopPage} from './panel/DesktopPage';
import {startPreviewApp} from './startPreviewApp';

const MAX_PHONE_WIDTH = 700;

// A wide window shows this same page in a phone-sized iframe, so that the app measures a phone's window.
async function renderPage(): Promise<void> {
    await loadFonts();
    const page = window.innerWidth > MAX_PHONE_WIDTH ? <DesktopPage /> : await startPreviewApp();
    createRoot(document.getElementById('root') as HTMLElement).render(page);
}

void renderPage();
