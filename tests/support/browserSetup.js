const globalSetup = require('./globalSetup');

module.exports = (config, project) => globalSetup(config, project, '--web');
