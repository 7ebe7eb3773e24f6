import { readDeploymentSettings } from './deploymentSettings';

const PRODUCTION_ENVIRONMENT = {
  BUILD_PROFILE: 'production',
  APP_IDENTIFIER: 'example.art',
  SERVER_URL: 'https://api.art.example',
  SUPPORT_EMAIL: 'help@art.example',
  TERMS_URL: 'https://art.example/terms',
  PRIVACY_URL: 'https://art.example/privacy',
};

it('defaults to a loopback server outside the production profile', () => {
  expect(readDeploymentSettings({}).serverUrl).toBe('http://127.0.0.1:8787');
});

it('reads every setting from the environment', () => {
  expect(readDeploymentSettings(PRODUCTION_ENVIRONMENT)).toEqual({
    appIdentifier: 'example.art',
    serverUrl: 'https://api.art.example',
    supportEmail: 'help@art.example',
    termsUrl: 'https://art.example/terms',
    privacyUrl: 'https://art.example/privacy',
  });
});

it.each(['APP_IDENTIFIER', 'SERVER_URL', 'SUPPORT_EMAIL', 'TERMS_URL', 'PRIVACY_URL'])(
  'requires %s in the production profile',
  (variable) => {
    expect(() => readDeploymentSettings({ ...PRODUCTION_ENVIRONMENT, [variable]: '' })).toThrow(
      `${variable} is required when BUILD_PROFILE is "production"`,
    );
  },
);

it('rejects a plain HTTP server in the production profile', () => {
  const environment = { ...PRODUCTION_ENVIRONMENT, SERVER_URL: 'http://api.art.example' };
  expect(() => readDeploymentSettings(environment)).toThrow(
    'SERVER_URL "http://api.art.example" is not an https:// URL',
  );
});
