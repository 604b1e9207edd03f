const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  'd3-',
  'opencc-js/dist/esm-lib',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['<rootDir>/App', '<rootDir>/dev', '<rootDir>/test'],
  // Screens and native adapters run on both platforms; platform-independent modules run once.
  testMatch: platform === 'ios' ? ['**/*.test.js?(x)'] : ['**/*.test.jsx', '**/App/platform/**/*.test.js'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '^.+\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupJest.js'],
});

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120000 };
