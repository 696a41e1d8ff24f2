// Writes the licenses of the app's font, icons and direct dependencies for the Licenses screen.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import manifest from '../package.json';

interface License {
    name: string;
    license: string;
    /** Null when the package ships no license file. */
    text: string | null;
}

/** Joins hard-wrapped lines, so that paragraphs reflow on a phone. */
function readLicenseText(filePath: string): string {
    return readFileSync(filePath, 'utf8')
        .split(/\n\s*\n/)
        .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
        .join('\n\n')
        .trim();
}

function readPackageLicense(name: string): License {
    const directory = path.join('node_modules', name);
    const {license} = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
    const fileName = readdirSync(directory).find(candidate => /^licen[cs]e/i.test(candidate));
    return {name, license, text: fileName ? readLicenseText(path.join(directory, fileName)) : null};
}

const licenses: License[] = [
    {name: 'Fraunces', license: 'OFL-1.1', text: readLicenseText('assets/fonts/OFL.txt')},
    {...readPackageLicense('lucide-static'), name: 'Lucide'},
    ...Object.keys(manifest.dependencies).map(readPackageLicense),
];
writeFileSync('assets/data/licenses.json', `${JSON.stringify(licenses, null, 1)}\n`);
