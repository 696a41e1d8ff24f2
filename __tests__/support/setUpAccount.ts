import {onlineManager} from '@tanstack/react-query';

import {createTestPlatform, type TestPlatform} from '../../dev/fakes/memory/createTestPlatform';
import {Account} from '../../src/services/account/Account';
import {createTestToken, createTestUser} from './factories';
import {FakeApi} from './FakeApi';
import {FakeWebSocket} from './FakeWebSocket';

class AccountFixture {
    api!: FakeApi;
    platform!: TestPlatform;
    account!: Account;

    /** Starts the services of the signed-in user. A second call is a restart on the same device. */
    async startAccount() {
        await this.account?.stop();
        this.account = new Account(this.platform, createTestToken(), jest.fn());
        await this.account.start();
        return this.account;
    }
}

/** For tests of the per-account services, without screens. Timers are fake. */
export function setUpAccount() {
    const fixture = new AccountFixture();
    beforeEach(() => {
        jest.useFakeTimers();
        onlineManager.setOnline(true);
        FakeWebSocket.instances = [];
        fixture.platform = createTestPlatform();
        fixture.api = new FakeApi();
        fixture.api.setResponse('GET /me', createTestUser());
    });
    afterEach(async () => {
        await fixture.account.stop();
        jest.useRealTimers();
        jest.restoreAllMocks();
    });
    return fixture;
}
