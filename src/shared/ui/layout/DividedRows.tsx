import { Children, type ReactNode } from 'react';

import { Divider } from './Divider';

export function DividedRows({ children }: { children: ReactNode }): ReactNode {
  return Children.map(children, (row, index) => (
    <>
      {index > 0 && <Divider />}
      {row}
    </>
  ));
}
