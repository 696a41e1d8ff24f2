import {timeoutManager} from '@tanstack/react-query';

import {FakeWebSocket} from './FakeWebSocket';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));

Object.assign(globalThis, {WebSocket: FakeWebSocket});

// A query's garbage collection timer runs for days and would keep the Jest process alive.
timeoutManager.setTimeoutProvider({
    setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
    clearTimeout: timer => clearTimeout(timer),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
    clearInterval: timer => clearInterval(timer),
});
