import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useBottomInset } from '../../lib';

/** The fixed bar at the bottom of a screen that holds its primary action. */
export function ActionBar({ className, ...viewProps }: Omit<ViewProps, 'style'>): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View
      className={clsx('gap-2 border-t border-border bg-surface px-4 pt-3', className)}
      style={{ paddingBottom: bottomInset }}
      {...viewProps}
    />
  );
}
