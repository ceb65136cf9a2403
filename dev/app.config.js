const { createAppConfig } = require('../mobile/createAppConfig');

module.exports = {
  ...createAppConfig('./../mobile'),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
