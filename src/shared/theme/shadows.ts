import { StyleSheet } from 'react-native';

export const shadows = StyleSheet.create({
  card: { boxShadow: '0 2px 8px rgba(18, 21, 43, 0.06)' },
  control: { boxShadow: '0 1px 3px rgba(18, 21, 43, 0.2)' },
  floating: { boxShadow: '0 4px 16px rgba(12, 14, 26, 0.14)' },
});
