import { press, waitForText } from '../steps';

export const STATES = {
  'debt-report': ['sample', press('Báo cáo nợ')],
  'debt-report-months': [
    'sample',
    press('Báo cáo nợ', 'Theo tháng'),
    waitForText('Không tính nợ cũ'),
  ],
  'debt-report-extreme': ['extreme', press('Báo cáo nợ'), waitForText('Không tính nợ cũ')],
  'debt-age': ['sample', press('Báo cáo nợ', /^Trên 90 ngày/)],
  'debt-age-empty': ['extreme', press('Báo cáo nợ', /^Trên 90 ngày/)],
};
