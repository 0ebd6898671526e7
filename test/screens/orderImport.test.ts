import { readFileSync } from 'node:fs';

import { expectLabelledAmount, expectText, press } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('the order import', () => {
  async function pickFile(content = readFileSync('test/fixtures/marketplace/shopee.xlsx')) {
    const app = await renderApp();
    app.setPickedFiles(content);
    await press('Đơn hàng', 'Nhập đơn từ tệp', 'Chọn tệp');
    return app;
  }

  test('previews the counts, the revenue and each skipped row', async () => {
    await pickFile();

    await expectLabelledAmount('Đơn mới: 8');
    await expectLabelledAmount('Doanh thu đơn hoàn thành: 1.980.000 ₫');
    await expectText('Dòng 11');
  });

  test('can be undone', async () => {
    const { readStoredLedger } = await pickFile();

    await press('Nhập 8 đơn', 'Hoàn tác');

    expect(await readStoredLedger()).toMatchObject({
      orders: new Map(),
      settings: { nextOrderNumber: 9 },
    });
  });

  test('finds nothing new in the same file', async () => {
    await pickFile();

    await press('Nhập 8 đơn', 'Xem đơn hàng', 'Nhập đơn từ tệp', 'Chọn tệp');

    await expectLabelledAmount('Đơn không đổi: 8');
  });

  test('explains a file of another kind', async () => {
    await pickFile('Tên,Số tiền');

    await expectText(/không phải tệp đơn hàng của Shopee hay TikTok Shop/);
  });

  test('refuses a file above 20 MB without reading it', async () => {
    const { files } = await renderApp();
    const readBytes = jest.fn();
    files.pickFiles.mockResolvedValue([{ name: 'a.xlsx', byteCount: 21 * 1024 * 1024, readBytes }]);

    await press('Đơn hàng', 'Nhập đơn từ tệp', 'Chọn tệp');

    await expectText(/giới hạn 20 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });
});
