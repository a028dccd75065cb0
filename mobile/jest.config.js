function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [ignorePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      ignorePattern.replace('(?!(', '(?!(@tamagui|lucide-react-native|'),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(createProject) };
