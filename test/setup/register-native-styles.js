/* eslint-env jest */
require('@shopify/flash-list/jestSetup');

// NativeWind registers no components when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  require('../../node_modules/.cache/native-styles.json'),
);
