module.exports = api => {
  if (
    api.env('production') &&
    !process.env.DAWNRUN_API_URL?.startsWith('https://')
  ) {
    throw new Error(
      'A release build requires DAWNRUN_API_URL to be an https:// URL',
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['DAWNRUN_API_URL'] },
      ],
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // Must be last.
      'react-native-worklets/plugin',
    ],
  };
};
