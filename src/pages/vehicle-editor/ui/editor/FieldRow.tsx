import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_FIELD_WIDTH = 120;

/** Lays fields out side by side, and stacks them when the text size needs the room. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (field) => (
        <View className="grow" style={{ flexBasis: MIN_FIELD_WIDTH * fontScale, maxWidth: '100%' }}>
          {field}
        </View>
      ))}
    </View>
  );
}
