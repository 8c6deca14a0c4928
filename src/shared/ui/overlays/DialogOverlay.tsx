import type { ComponentProps, ReactElement } from 'react';

import { Dialog } from './Dialog';
import { Overlay } from './Overlay';

/** A `Dialog` in an `Overlay` of its own. Dismissing it calls `onCancel`, unless `isLoading`. */
export function DialogOverlay(props: ComponentProps<typeof Dialog>): ReactElement {
  return (
    <Overlay isDismissible={!props.isLoading} onClose={props.onCancel}>
      <Dialog {...props} />
    </Overlay>
  );
}
