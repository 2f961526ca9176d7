module.exports = {
  presets: ['babel-preset-expo'],
  // Jest loads modules with require(), so import() has to become that too.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
