const { basename } = require('node:path');

/** Turns an imported sound into its file name, so that a test can tell which one plays. */
module.exports = {
  process: (_content, path) => ({ code: `module.exports = ${JSON.stringify(basename(path))};` }),
};
