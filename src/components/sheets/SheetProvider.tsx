import { createContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ToastScope, useHideToast } from '../Toast';
import { useRequiredContext } from '../useRequiredContext';

/** Opens `sheet` above any open ones. The sheet owns its state and closes itself. */
type OpenSheet = (sheet: ReactElement) => void;

interface StackEntry {
  readonly key: number;
  readonly sheet: ReactElement;
  readonly closeSheet: () => void;
}

const OpenSheetContext = createContext<OpenSheet | null>(null);
const CloseSheetContext = createContext<(() => void) | null>(null);

/**
 * Draws sheets in the app's own view tree. With a native `Modal`, iOS could not present a picker
 * or the share sheet while one is being dismissed.
 */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [stack, setStack] = useState<readonly StackEntry[]>([]);
  const openedCount = useRef(0);
  const hideToast = useHideToast();

  const openSheet: OpenSheet = (sheet) => {
    const key = ++openedCount.current;
    const closeSheet = (): void => {
      Keyboard.dismiss();
      setStack((entries) => entries.filter((entry) => entry.key !== key));
    };
    Keyboard.dismiss();
    // An earlier undo offer would change the data under the sheet.
    hideToast();
    setStack((entries) => [...entries, { key, sheet, closeSheet }]);
  };

  return (
    <OpenSheetContext value={openSheet}>
      <View collapsable={false} aria-hidden={stack.length > 0} style={styles.content}>
        <ToastScope isInFront={stack.length === 0}>{children}</ToastScope>
      </View>
      {stack.map(({ key, sheet, closeSheet }, index) => (
        <View
          key={key}
          collapsable={false}
          aria-hidden={index < stack.length - 1}
          style={StyleSheet.absoluteFill}
        >
          <ToastScope isInFront={index === stack.length - 1}>
            <CloseSheetContext value={closeSheet}>{sheet}</CloseSheetContext>
          </ToastScope>
        </View>
      ))}
    </OpenSheetContext>
  );
}

export function useOpenSheet(): OpenSheet {
  return useRequiredContext(OpenSheetContext);
}

/** Returns the function that closes the sheet in which it is called. */
export function useCloseSheet(): () => void {
  return useRequiredContext(CloseSheetContext);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
