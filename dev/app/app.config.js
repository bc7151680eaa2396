require('tsx/cjs');
const { default: app } = require('@reelbout/mobile/app.config.ts');

module.exports = { ...app, extra: { serverPort: process.env.REELBOUT_SERVER_PORT } };
