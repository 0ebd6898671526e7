import { createFile, pickFile, pressControls, waitForText } from '../steps';

const SHOPEE_PATH = 'test/fixtures/marketplace/shopee.xlsx';
const ORDER_HEADER =
  'Mã đơn hàng,Trạng Thái Đơn Hàng,Ngày đặt hàng,Tên sản phẩm,Số lượng,Giá gốc,Người bán trợ giá';
const INCOME_HEADER =
  'Đơn hàng / Sản phẩm,Mã đơn hàng,Ngày hoàn thành thanh toán,Tổng tiền đã thanh toán,Thuế GTGT,Thuế TNCN';

function createCsv(name, ...lines) {
  return { ...createFile(`${lines.join('\n')}\n`), name };
}

function createOrderFile(status) {
  return createCsv(
    'Order.all.20261201_20261231.csv',
    ORDER_HEADER,
    `261220AAAA0001,${status},2026-12-20 09:15,Trà sen,2,150000,0`,
    `261221AAAA0002,${status},2026-12-21 10:40,Mứt gừng,1,95000,0`,
  );
}

const INCOME_FILE = createCsv(
  'Income.đã phát hành.vn.20261201_20261231.csv',
  INCOME_HEADER,
  'Order,261220AAAA0001,2026-12-26,255500,-3000,-1500',
  'Order,261118AAAA0009,2026-12-02,102200,-1200,-600',
);
const openImport = pressControls('Đơn hàng', 'Nhập đơn từ tệp');
const pickBothFiles = [
  openImport,
  pickFile('Chọn tệp', [createOrderFile('Hoàn thành'), INCOME_FILE]),
];

/** Makes the picked file's read hang, as a slow cloud drive's would. */
function stallFileReads({ page }) {
  return page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
}

export const STATES = {
  'order-import-reading': ['empty', stallFileReads, ...pickBothFiles, waitForText('Đang đọc')],
  'order-import': ['empty', openImport],
  'order-import-failed': [
    'empty',
    openImport,
    pickFile('Chọn tệp', createFile('a,b')),
    waitForText('Chưa nhập được'),
  ],
  'order-import-failed-several': [
    'empty',
    openImport,
    pickFile('Chọn tệp', [INCOME_FILE, createCsv('danh-sach-khach.csv', 'a,b')]),
    waitForText('Chưa nhập được'),
  ],
  'order-import-preview': [
    'empty',
    openImport,
    pickFile('Chọn tệp', SHOPEE_PATH),
    waitForText('Đơn mới'),
  ],
  'order-import-several': ['empty', ...pickBothFiles, waitForText('Đơn mới')],
  'order-import-skipped': [
    'empty',
    openImport,
    pickFile('Chọn tệp', createOrderFile('Giao thất bại')),
    waitForText('Không đọc được dòng nào'),
  ],
  'order-import-conflict': [
    'empty',
    openImport,
    pickFile('Chọn tệp', createOrderFile('Đang giao')),
    pressControls(
      'Nhập 2 đơn',
      'Xem đơn hàng',
      /^DH0002/,
      'Huỷ đơn',
      'Xác nhận huỷ',
      'Quay lại',
      'Nhập đơn từ tệp',
    ),
    pickFile('Chọn tệp', createOrderFile('Hoàn thành')),
    pressControls('Theo sàn'),
  ],
  'order-import-done': [
    'empty',
    openImport,
    pickFile('Chọn tệp', SHOPEE_PATH),
    pressControls('Nhập 8 đơn'),
    waitForText('Đã nhập xong'),
  ],
  'order-payout': [
    'empty',
    ...pickBothFiles,
    pressControls('Nhập 2 đơn, 2 khoản', 'Xem đơn hàng', /^DH0001/),
    waitForText('Phí sàn'),
  ],
};
