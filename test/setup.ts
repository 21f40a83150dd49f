import '@/theme';

const mockScreenLayout = { x: 0, y: 0, width: 390, height: 844 };

// Jest has no layout engine, and FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => mockScreenLayout,
    measureFirstChildLayout: () => mockScreenLayout,
    measureItemLayout: () => ({ ...mockScreenLayout, height: 40 }),
}));

// A swipeable row opens only after it has measured its actions.
jest.mock('react-native-reanimated/lib/module/platformFunctions/measure', () => ({
    measure: () => ({ ...mockScreenLayout, pageX: 0, pageY: 0 }),
}));
