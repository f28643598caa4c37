// A development build finds this project by the root's slug and scheme.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
