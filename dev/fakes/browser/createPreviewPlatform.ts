import type {NativeViews} from '../../../src/platform/NativeViews';
import type {Navigator} from '../../../src/platform/Navigator';
import type {Platform} from '../../../src/platform/Platform';
import {createSharedFakes, type SharedFakes} from '../createSharedFakes';
import {BrowserCamera} from './BrowserCamera';
import {BrowserDatePicker} from './BrowserDatePicker';
import {BrowserFileStore} from './BrowserFileStore';
import {BrowserGradient} from './BrowserGradient';
import {browserImageResizer} from './browserImageResizer';
import {browserMediaPicker} from './browserMediaPicker';
import {BrowserStorage} from './BrowserStorage';
import {BrowserVideo} from './BrowserVideo';
import {popupOidcClient} from './popupOidcClient';
import {simulateConnectivity} from './simulateConnectivity';

export type PreviewPlatform = Platform & SharedFakes;

interface PreviewOptions {
    navigator: Navigator;
    /** An absolute URL. */
    apiUrl: string;
    SafeAreaProvider: NativeViews['SafeAreaProvider'];
}

/** Creates the platform of the browser preview. The `link` query parameter is the URL that launches the app. */
export async function createPreviewPlatform(options: PreviewOptions): Promise<PreviewPlatform> {
    const {navigator, apiUrl, SafeAreaProvider} = options;
    const fakes = createSharedFakes(new BrowserStorage('storage:'), new BrowserStorage('keychain:'));
    fakes.links.initialUrl = new URLSearchParams(location.search).get('link');
    simulateConnectivity(fakes.network, apiUrl);
    return {
        ...fakes,
        navigator,
        configuration: {apiUrl},
        files: await BrowserFileStore.open(),
        mediaPicker: browserMediaPicker,
        imageResizer: browserImageResizer,
        oidc: popupOidcClient,
        views: {
            Camera: BrowserCamera,
            Video: BrowserVideo,
            Gradient: BrowserGradient,
            DatePicker: BrowserDatePicker,
            SafeAreaProvider,
        },
    };
}
