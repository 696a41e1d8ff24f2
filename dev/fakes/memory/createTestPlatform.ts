import {Navigation} from 'react-native-navigation';

import type {Platform} from '../../../src/platform/Platform';
import {createSharedFakes, type SharedFakes} from '../createSharedFakes';
import {MemoryFileStore} from './MemoryFileStore';
import {MemoryStorage} from './MemoryStorage';
import {testViews} from './testViews';

export type TestPlatform = Platform & SharedFakes & {files: MemoryFileStore};

/** Creates an in-memory platform. Unless overridden, the user cancels the media picker and social sign-in. */
export function createTestPlatform(overrides: Partial<TestPlatform> = {}): TestPlatform {
    return {
        ...createSharedFakes(new MemoryStorage(), new MemoryStorage()),
        navigator: Navigation,
        configuration: {apiUrl: 'https://api.cloche.test'},
        files: new MemoryFileStore(),
        mediaPicker: {pickMedia: async () => null},
        imageResizer: {convertToJpeg: async uri => ({mediaType: 'photo', uri})},
        oidc: {authorize: async () => null},
        views: testViews,
        ...overrides,
    };
}
