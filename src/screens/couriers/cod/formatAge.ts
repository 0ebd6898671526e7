import { countDaysBetween, type Day } from '../../../domain/calendar';
import { translate } from '../../../locales/i18n';

export function formatAge(day: Day, today: Day): string {
  const dayCount = countDaysBetween(day, today);
  return dayCount > 0 ? translate('cod.dayCount', { dayCount }) : translate('common.today');
}
