import { pressControls, waitForText } from '../steps';

export const STATES = {
  'debt-report': ['sample', pressControls('Báo cáo nợ')],
  'debt-report-months': [
    'sample',
    pressControls('Báo cáo nợ', 'Theo tháng'),
    waitForText('Không tính nợ cũ'),
  ],
  'debt-report-extreme': ['extreme', pressControls('Báo cáo nợ'), waitForText('Không tính nợ cũ')],
  'debt-age': ['sample', pressControls('Báo cáo nợ', /^Trên 90 ngày/)],
  'debt-age-empty': ['extreme', pressControls('Báo cáo nợ', /^Trên 90 ngày/)],
};
