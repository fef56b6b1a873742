const path = require('node:path');

const { buildAppConfig } = require('../app.config');

module.exports = buildAppConfig({
  name: 'Bingpan Dev',
  applicationId: 'kr.bingpan.app.dev',
  assetDirectory: path.join('..', 'assets'),
});
