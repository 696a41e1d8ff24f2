import {getEffectiveRole} from '../../src/entities/User';
import {createTestUser} from '../support/factories';

test.each([
    ['active', 'admin'],
    ['suspended', 'member'],
] as const)('an admin who is %s has the role %s', (status, expectedRole) => {
    expect(getEffectiveRole(createTestUser({role: 'admin', status}))).toBe(expectedRole);
});
