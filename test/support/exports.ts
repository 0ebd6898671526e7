import { parseOrderExport } from '../../src/domain/marketplace/parseOrderExport';

const SHOPEE_ROW = {
  'Mã đơn hàng': '261203AAAA0001',
  'Ngày đặt hàng': '2026-12-03 09:15',
  'Trạng Thái Đơn Hàng': 'Hoàn thành',
  'Tên sản phẩm': 'Trà sen',
  'Tên phân loại hàng': '',
  'Giá gốc': '150000.00',
  'Người bán trợ giá': '0.00',
  'Số lượng': '2',
  'Số lượng sản phẩm được hoàn trả': '0',
  'Thời gian hoàn thành đơn hàng': '2026-12-05 10:00',
  'Mã vận đơn': '',
  'Tên Người nhận': 'N*****A',
  'Số điện thoại': '******34',
};

/** Returns a header and one row for each set of cells that differ from a completed order. */
export function createShopeeRows(...overrides) {
  return [
    Object.keys(SHOPEE_ROW),
    ...overrides.map((cells) => Object.values({ ...SHOPEE_ROW, ...cells })),
  ];
}

export function parseShopeeRows(...overrides) {
  return parseOrderExport(createShopeeRows(...overrides));
}
