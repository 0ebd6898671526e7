import { normalizePhone } from '../domain/phone';
import { useAction } from './useAction';
import { useServices } from './useServices';

export function useDialPhone(): (phone: string) => void {
  const { links } = useServices();
  const { runAction } = useAction('common.errors.callFailed');
  // Only digits reach the link, so a restored phone cannot carry a USSD code.
  return (phone) => runAction(() => links.openUrl(`tel:${normalizePhone(phone)}`));
}
