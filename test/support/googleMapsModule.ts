import { UIManager } from 'react-native';

// Import this before react-native-maps, which looks for its native parts while it loads.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
UIManager.hasViewManagerConfig = (name) => name === 'AIRGoogleMap';
