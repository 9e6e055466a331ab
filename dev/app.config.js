const rootConfig = require('../app.config');

module.exports = { ...rootConfig, platforms: ['ios', 'android', 'web'], web: { output: 'single' } };
