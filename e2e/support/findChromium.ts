import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined if there is none, in which case Playwright uses the browser of `npx playwright install`. */
export function findChromium(): string | undefined {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
    return process.env.CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate));
}
