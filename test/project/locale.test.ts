import { formatMessage } from '../../src/formatters/formatMessage';

test.each(['{{number}}', '$t(common.today)', '$& <b>', '{{- name}}', 'a:b.c'])(
  'the value %s stays text in a translation',
  (record) => {
    const message = { key: 'backup.faults.record', values: { record, number: 5, fault: 'Sai' } };

    expect(formatMessage(message)).toBe(`${record} thứ 5 không hợp lệ. Sai.`);
  },
);
