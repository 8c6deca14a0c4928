import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { TripResults } from '@/entities/trip';

import { RouteTab } from './RouteTab';

/** Scrolls horizontally on a narrow phone and with large text. */
export function RouteTabs({ results }: { results: TripResults }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="grow gap-2 px-4"
    >
      {results.routes.map((route) => (
        <RouteTab
          key={route.index}
          route={route}
          isSelected={route.index === results.selectedRouteIndex}
        />
      ))}
    </ScrollView>
  );
}
