import { useOpenSheet } from '../components/sheets/SheetProvider';
import { MIN_DAY } from '../domain/calendar';
import type { DatePickerProps } from '../services/Services';
import { useServices } from './useServices';

export function usePickDay(): (props: DatePickerProps) => void {
  const { DatePicker } = useServices();
  const openSheet = useOpenSheet();
  return (props) => openSheet(<DatePicker {...props} minimumDay={props.minimumDay ?? MIN_DAY} />);
}
