const { version } = require('../package.json');

module.exports = {
  name: 'Domaplan',
  slug: 'domaplan-dev',
  version,
  scheme: 'domaplan',
  userInterfaceStyle: 'automatic',
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};
