import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from '../components/sheets/ConfirmSheet';

/** Asks before a screen with unsaved input closes. Call the result before leaving after a save. */
export function useLeaveGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeavingAllowed.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
