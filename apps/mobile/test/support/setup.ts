import { Dimensions } from 'react-native';

// Hermes has none, so the app must bring its own.
delete Intl.PluralRules;

// React records a stack for every element, and Jest’s depth of 100 makes that slow.
Error.stackTraceLimit = 10;

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Nothing is laid out under Jest. A very tall window makes every list draw all its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: sized(20_000),
    measureFirstChildLayout: sized(20_000),
    measureItemLayout: sized(100),
  };
});

// React Native's mock starts at double-size text.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// Stores are module state, which would otherwise carry over from test to test.
const mockStores = [];
jest.mock('zustand', () => ({
  create(initializer) {
    const store = jest.requireActual('zustand').create(initializer);
    mockStores.push(store);
    return store;
  },
}));

beforeEach(() => {
  for (const store of mockStores) store.setState(store.getInitialState(), true);
});
