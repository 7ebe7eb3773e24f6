const { createMetroConfig } = require('./tools/metroConfig');

module.exports = createMetroConfig(__dirname);
