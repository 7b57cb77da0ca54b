// Gradle and Xcode run this before a release build, which it stops if app.config.json is not ready.

const config = require('../app.config.json');

const URL_KEYS = ['apiUrl', 'termsUrl', 'privacyUrl'];

function isPublicHttpsUrl(value) {
  if (!URL.canParse(value)) {
    return false;
  }
  const { protocol, hostname } = new URL(value);
  return protocol === 'https:' && !hostname.endsWith('.example');
}

for (const key of URL_KEYS.filter(name => !isPublicHttpsUrl(config[name]))) {
  console.error(
    `error: set ${key} in app.config.json to your own https:// URL; it is "${config[key]}"`,
  );
  process.exitCode = 1;
}
