const release = require('../app.config.js');

const { name, slug, scheme, version, userInterfaceStyle, experiments, extra } = release;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  extra,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
