import type { ReactElement, ReactNode } from 'react';

import { Icon } from '../Icon';
import { Column } from '../layout';
import { MenuRow, type MenuRowProps } from '../MenuRow';
import { Sheet } from './Sheet';
import { useCloseSheet } from './SheetProvider';

interface SheetOption extends Omit<MenuRowProps, 'trailing'> {
  readonly onPress: () => void;
  readonly isSelected?: boolean;
}

interface OptionSheetProps {
  readonly title: string;
  readonly subtitle?: string;
  /** A false item is left out, so that an option can be written with its condition. */
  readonly options: readonly (SheetOption | false)[];
  readonly children?: ReactNode;
  readonly footer?: ReactNode;
}

/** A menu or a picker. It closes when an option is chosen. */
export function OptionSheet({ options, children, ...sheetProps }: OptionSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <Sheet {...sheetProps}>
      {children}
      <Column gap={8}>
        {options
          .filter((option) => option !== false)
          .map(({ isSelected, onPress, ...rowProps }, index) => (
            <MenuRow
              key={index}
              {...rowProps}
              trailing={isSelected ? <Icon name="check" color="primary" /> : null}
              onPress={() => {
                closeSheet();
                onPress();
              }}
            />
          ))}
      </Column>
    </Sheet>
  );
}
