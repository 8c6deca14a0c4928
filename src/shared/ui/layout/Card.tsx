import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { shadows } from '../../theme';

/** Has no padding of its own: rows take `px-4`, other content `p-4`. */
export function Card({ className, ...viewProps }: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <View
      className={clsx('rounded-card bg-surface', className)}
      style={shadows.card}
      {...viewProps}
    />
  );
}
