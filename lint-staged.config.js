module.exports = { '*.{js,mjs,json,ts,tsx}': 'eslint --fix --no-warn-ignored' };
