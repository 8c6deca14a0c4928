import type { ReactElement } from 'react';

import { Text } from '../content/Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="footnote" color="textSecondary" className="px-1 pb-1.5 pt-4">
      {children}
    </Text>
  );
}
