import { SavedEstimateScreen } from '../../screens/tax/SavedEstimateScreen';
import type { ScreenTable } from '../routes';

export type TaxParams = {
  SavedEstimate: { estimateId: string };
};

export const TAX_SCREENS: ScreenTable<TaxParams> = {
  SavedEstimate: SavedEstimateScreen,
};
