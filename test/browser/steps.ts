const MAI = /^Nguyễn Thị Mai 0900 000 001/;
export const LONG_NAME = /^Công Tằng/;
export const NEWEST_ORDER = /^DH0128/;
const COMPLETED_ORDER = /^DH\d+.*Hoàn thành/;
export function createFile(text) {
  return { name: 'file.txt', mimeType: 'text/plain', buffer: Buffer.from(text) };
}

export const pressControls =
  (...names) =>
  (app) =>
    app.pressControls(...names);
export const fillFields = (textsByLabel) => (app) => app.fillFields(textsByLabel);
export const waitForText = (text) => (app) => app.waitForText(text);
export const pickFile = (buttonName, file) => (app) => app.pickFile(buttonName, file);

/** Searches first, because a small screen does not mount the rows further down. */
export const openMai = [
  fillFields({ 'Tìm tên hoặc số điện thoại': '0900000001' }),
  pressControls(MAI),
];
export const openOrder = [pressControls('Đơn hàng', NEWEST_ORDER)];
export const openCompletedOrder = [pressControls('Đơn hàng', /^Hoàn thành \(/, COMPLETED_ORDER)];
/** Browsers have no on-screen keyboard. A viewport shortened by its height stands in for it. */
export async function shortenViewport({ page }) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height - 290 });
}
