const { name, version, experiments } = require('../app.config');

module.exports = {
  name,
  version,
  experiments,
  slug: 'purser-preview',
  platforms: ['web'],
  web: { output: 'single' },
};
