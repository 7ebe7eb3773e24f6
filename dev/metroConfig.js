const path = require('node:path');

const { createMetroConfig } = require('../tools/metroConfig');

/** The dev entries are separate project roots that import the rest of the repository. */
function createDevMetroConfig(projectRoot) {
  const config = createMetroConfig(projectRoot);
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
}

module.exports = { createDevMetroConfig };
