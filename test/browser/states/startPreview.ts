import { pressControls, waitForText } from '../steps';

export const STATES = {
  'start-preview': ['preview', waitForText('Đang mở sổ…')],
  'start-preview-tapped': ['preview', pressControls(/Mai/), waitForText('Đang mở sổ của')],
};
