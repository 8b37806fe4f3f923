const { relative } = require('node:path');

// In tests an asset is its path, so that a test can tell which one was used.
module.exports = {
  process: (_source, file) => ({
    code: `module.exports = ${JSON.stringify(relative(process.cwd(), file))};`,
  }),
};
