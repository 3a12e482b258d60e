module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Keeps the Paper components that we do not use, and their icon font, out of the bundle.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
