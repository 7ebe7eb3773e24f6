const { createDevMetroConfig } = require('../metroConfig');

module.exports = createDevMetroConfig(__dirname);
