import { beforeAll, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';

// Screens wait on a real server here, on machines that may be busy.
configure({ asyncUtilTimeout: 20_000 });

// Replies from that server arrive when they will, so React must not expect every update inside `act`.
beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

// Each of these libraries ships its own stand-in for its native half.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out in a test, so a list is told that it has room for fifty rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const ofHeight = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: ofHeight(3000),
    measureFirstChildLayout: ofHeight(3000),
    measureItemLayout: ofHeight(60),
  };
});
