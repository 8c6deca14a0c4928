import { Pressable, View } from 'react-native';

/**
 * Shows each marker as an image and each tappable line as a button, named by its label. To pan,
 * call `fireEvent(screen.getByTestId('map'), 'gestureEnd', center)`.
 */
export function FakeMapView({ markers, lines }) {
  return (
    <View testID="map">
      {markers.map(({ id, accessibilityLabel }) => (
        <View key={id} accessible role="img" aria-label={accessibilityLabel} />
      ))}
      {lines.map(
        ({ id, action }) =>
          action && (
            <Pressable
              key={id}
              role="button"
              aria-label={action.accessibilityLabel}
              onPress={action.onPress}
            />
          )
      )}
    </View>
  );
}
