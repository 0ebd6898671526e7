import { useShowToast } from '../components/Toast';
import { useAction } from './useAction';
import { useServices } from './useServices';

export function useCopyText(): (
  text: string,
  successMessage: string,
  onCopied?: () => void,
) => void {
  const { clipboard } = useServices();
  const showToast = useShowToast();
  const { runAction } = useAction('common.errors.copyFailed');
  return (text, successMessage, onCopied) =>
    runAction(async () => {
      await clipboard.copyText(text);
      showToast({ message: successMessage });
      onCopied?.();
    });
}
