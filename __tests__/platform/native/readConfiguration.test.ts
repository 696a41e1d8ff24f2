import Config from 'react-native-config';

import {readConfiguration} from '../../../src/platform/native/readConfiguration';

jest.mock('react-native-config', () => ({}));

describe('readConfiguration', () => {
    test('removes a trailing slash from API_URL', () => {
        Config.API_URL = 'https://api.cloche.test/';

        expect(readConfiguration()).toEqual({apiUrl: 'https://api.cloche.test'});
    });

    test.each([undefined, 'localhost:3000'])('names .env when API_URL is %s', apiUrl => {
        Config.API_URL = apiUrl;

        expect(readConfiguration).toThrow('set it in .env');
    });
});
