export interface DeploymentSettings {
  /** The iOS bundle identifier and the Android application ID. */
  appIdentifier: string;
  serverUrl: string;
  supportEmail: string;
  termsUrl: string;
  privacyUrl: string;
}

type Environment = Record<string, string | undefined>;

interface Setting {
  variable: string;
  developmentDefault: string;
  productionFormat: { pattern: RegExp; description: string };
}

const HTTPS_URL = { pattern: /^https:\/\/[^\s/]+(\/\S*)?$/, description: 'an https:// URL' };
const EMAIL_ADDRESS = { pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/, description: 'an email address' };
const REVERSE_DNS_NAME = {
  pattern: /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i,
  description: 'a reverse-DNS name of letters and digits',
};

const SETTINGS: Record<keyof DeploymentSettings, Setting> = {
  appIdentifier: {
    variable: 'APP_IDENTIFIER',
    developmentDefault: 'example.museumartidentifier',
    productionFormat: REVERSE_DNS_NAME,
  },
  serverUrl: {
    variable: 'SERVER_URL',
    developmentDefault: 'http://127.0.0.1:8787',
    productionFormat: HTTPS_URL,
  },
  supportEmail: {
    variable: 'SUPPORT_EMAIL',
    developmentDefault: 'support@museum-art-identifier.example',
    productionFormat: EMAIL_ADDRESS,
  },
  termsUrl: {
    variable: 'TERMS_URL',
    developmentDefault: 'https://museum-art-identifier.example/terms',
    productionFormat: HTTPS_URL,
  },
  privacyUrl: {
    variable: 'PRIVACY_URL',
    developmentDefault: 'https://museum-art-identifier.example/privacy',
    productionFormat: HTTPS_URL,
  },
};

/** eas.json sets BUILD_PROFILE, because EAS_BUILD_PROFILE exists only on the build server. */
export function isProductionProfile(environment: Environment): boolean {
  return environment.BUILD_PROFILE === 'production';
}

function readSetting(environment: Environment, setting: Setting): string {
  const { variable, developmentDefault, productionFormat } = setting;
  const value = environment[variable];
  if (!isProductionProfile(environment)) return value || developmentDefault;
  if (!value) throw new Error(`${variable} is required when BUILD_PROFILE is "production"`);
  if (!productionFormat.pattern.test(value)) {
    throw new Error(`${variable} "${value}" is not ${productionFormat.description}`);
  }
  return value;
}

export function readDeploymentSettings(environment: Environment): DeploymentSettings {
  return {
    appIdentifier: readSetting(environment, SETTINGS.appIdentifier),
    serverUrl: readSetting(environment, SETTINGS.serverUrl),
    supportEmail: readSetting(environment, SETTINGS.supportEmail),
    termsUrl: readSetting(environment, SETTINGS.termsUrl),
    privacyUrl: readSetting(environment, SETTINGS.privacyUrl),
  };
}
