import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { getSelectedRoute, type TripResults } from '@/entities/trip';

import { RouteTab } from './RouteTab';
import { SingleRouteHeader } from './SingleRouteHeader';

/** Tabs that overflow the screen switch to their narrow layout, and scroll if that overflows too. */
export function RouteTabs({ results }: { results: TripResults }): ReactElement {
  const { width: screenWidth } = useSafeAreaFrame();
  const [isNarrow, setIsNarrow] = useState(false);
  if (results.routes.length === 1) return <SingleRouteHeader route={getSelectedRoute(results)} />;
  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(contentWidth) => {
        if (Math.floor(contentWidth) > screenWidth) setIsNarrow(true);
      }}
      className="-mx-4 grow-0"
      contentContainerClassName="grow gap-2 px-4"
    >
      {results.routes.map((route) => (
        <RouteTab
          key={route.index}
          route={route}
          isSelected={route.index === results.selectedRouteIndex}
          isNarrow={isNarrow}
        />
      ))}
    </ScrollView>
  );
}
