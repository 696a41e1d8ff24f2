import {expect, it} from 'vitest';
import {createDevelopmentConfig} from '../dev/development-config.js';

it.each([
    'DATABASE_URL',
    'PORT',
    'PUBLIC_URL',
    'JWT_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'SUPPORT_EMAIL',
    'MEDIA_DIRECTORY',
])('names %s when it is empty', name => {
    expect(() => createDevelopmentConfig({[name]: ''})).toThrow(name);
});

it('refuses a JWT_SECRET shorter than 32 characters', () => {
    expect(() => createDevelopmentConfig({JWT_SECRET: 'secret'})).toThrow('JWT_SECRET');
});

it('removes a trailing slash from PUBLIC_URL', () => {
    expect(createDevelopmentConfig({PUBLIC_URL: 'https://example.com/'}).env.PUBLIC_URL).toBe('https://example.com');
});
