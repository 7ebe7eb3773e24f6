import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A scan runs the real models, which is slow on a loaded machine.
configure({ asyncUtilTimeout: 30_000 });
