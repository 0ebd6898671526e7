import { useShowToast } from '../components/Toast';
import { useAction } from './useAction';
import { useServices } from './useServices';

export function useCopyText(): (text: string, successMessage: string) => void {
  const { clipboard } = useServices();
  const showToast = useShowToast();
  const { run } = useAction('common.errors.copyFailed');
  return (text, successMessage) =>
    run(async () => {
      await clipboard.copyText(text);
      showToast({ message: successMessage });
    });
}
