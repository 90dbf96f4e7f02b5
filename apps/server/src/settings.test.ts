import { expect, test } from 'vitest';
import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://parish@localhost/parish',
  PUBLIC_URL: 'https://parish.example.org',
  SECRET_KEY: 'k'.repeat(32),
  IMAGE_STORE: '/var/lib/parish/images',
};

test('four settings are enough to start', () => {
  expect(readSettings(required)).toMatchObject({ PORT: 4000, LOG_LEVEL: 'info' });
});

test.each(Object.keys(required))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...required, [name]: undefined })).toThrow(`${name} is required`);
});

test('a slash after the public address is dropped', () => {
  const settings = readSettings({ ...required, PUBLIC_URL: 'https://parish.example.org/' });

  expect(settings.PUBLIC_URL).toBe('https://parish.example.org');
});

test.each([
  ['MAIL_FROM', { SMTP_URL: 'smtps://mail.example.org' }],
  ['TWILIO_CODE_SENDER', { TWILIO_ACCOUNT_SID: 'ACtest' }],
])('a half-set-up channel is refused for lack of %s', (name, half) => {
  expect(() => readSettings({ ...required, ...half })).toThrow(`${name} is required`);
});

test('a bucket needs its keys', () => {
  const environment = { ...required, IMAGE_STORE: 's3://parish-images' };

  expect(() => readSettings(environment)).toThrow('S3_ACCESS_KEY_ID is required');
});

test('codes and messages may not share an SMS sender', () => {
  const senders = { TWILIO_MESSAGE_SENDER: '+12175550100', TWILIO_CODE_SENDER: '+12175550100' };

  expect(() => readSettings({ ...required, ...senders })).toThrow('TWILIO_CODE_SENDER must differ');
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/parish'],
  ['IMAGE_STORE', 'https://images.example.org'],
  ['PUBLIC_URL', 'parish.example.org'],
  ['PUBLIC_URL', 'https://example.org/parish'],
  ['SECRET_KEY', 'short'],
  ['SMTP_URL', 'mail.example.org:587'],
  ['MAIL_FROM', 'Parish <parish@example.org>'],
  ['TWILIO_CODE_SENDER', '217-555-0100'],
  ['SENTRY_DSN', 'https://example.org'],
  ['PORT', 'eighty'],
  ['PORT', ''],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'loud'],
  ['REQUESTS_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', 'loopback, everyone'],
  ['SMS_COUNTRIES', 'US, Canada'],
  ['REVIEWER_CODE', '1234'],
  ['APPLE_TEAM_ID', 'org.example.app'],
  ['ANDROID_CERT_FINGERPRINTS', '14:6D:E9'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...required, [name]: value })).toThrow(`${name} must`);
});
