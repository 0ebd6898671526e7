import type { ComponentProps, ReactElement } from 'react';

import { AppText } from './AppText';
import { Fill, Row } from './layout';
import { Toggle } from './Toggle';

/** A `Toggle` with its label beside it. */
export function ToggleRow(props: ComponentProps<typeof Toggle>): ReactElement {
  return (
    <Row>
      <Fill>
        <AppText aria-hidden isCompact variant="label">
          {props.label}
        </AppText>
      </Fill>
      <Toggle {...props} />
    </Row>
  );
}
