import { press, waitForText } from '../steps';

export const STATES = {
  'start-preview': ['preview', waitForText('Đang mở sổ…')],
  'start-preview-tapped': ['preview', press(/Mai/), waitForText('Đang mở sổ của')],
};
