const CODE_PREFIX = 'DH';

export const ORDER_CODE_PATTERN = /^DH\d{1,12}$/;

export function formatOrderCode(orderNumber: number): string {
  return CODE_PREFIX + String(orderNumber).padStart(4, '0');
}

export function getOrderNumber(code: string): number {
  return Number(code.slice(CODE_PREFIX.length));
}
