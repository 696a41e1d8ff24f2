import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join, relative, sep} from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORM_NAMES = ['ios', 'android'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', '__tests__', 'server'];
const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

function bundleJavaScript(platformName: string, outputDirectory: string, bundlePath: string): void {
    const options = {
        '--platform': platformName,
        '--dev': 'false',
        // Hermes optimizes the code itself, so the native builds do not minify either.
        '--minify': 'false',
        '--entry-file': 'index.js',
        '--bundle-output': bundlePath,
        '--sourcemap-output': `${bundlePath}.map`,
        '--assets-dest': outputDirectory,
    };
    execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...Object.entries(options).flat()], {
        stdio: ['ignore', 'ignore', 'inherit'],
    });
}

function assertNoDevelopmentModules(bundlePath: string): void {
    const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {sources: string[]};
    const developmentModules = sources
        .map(source => relative('.', source))
        .filter(path => DEVELOPMENT_DIRECTORIES.some(directory => path.startsWith(directory + sep)));
    if (developmentModules.length > 0) {
        throw new Error(`${bundlePath} contains development modules: ${developmentModules.join(', ')}`);
    }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
    const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILER_PATHS[process.platform]}`;
    execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath], {
        stdio: 'inherit',
    });
}

function formatFileSize(path: string): string {
    return `${(statSync(path).size / 1_000_000).toFixed(2)} MB`;
}

for (const platformName of PLATFORM_NAMES) {
    const outputDirectory = join(OUTPUT_DIRECTORY, platformName);
    const bundlePath = join(outputDirectory, 'index.js');
    const bytecodePath = join(outputDirectory, 'index.hbc');
    rmSync(outputDirectory, {recursive: true, force: true});
    mkdirSync(outputDirectory, {recursive: true});

    bundleJavaScript(platformName, outputDirectory, bundlePath);
    assertNoDevelopmentModules(bundlePath);
    compileBytecode(bundlePath, bytecodePath);
    console.log(`${bytecodePath}: ${formatFileSize(bytecodePath)} (JavaScript: ${formatFileSize(bundlePath)})`);
}
