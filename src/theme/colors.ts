const sharedColors = {
  summaryStart: '#0A5494',
  summaryEnd: '#06346A',
  onSummary: '#FFFFFF',
  onSummarySecondary: '#C9DDF1',
  summaryDivider: '#7FA6CC',
  facebook: '#1877F2',
  zalo: '#00A3E0',
  shopee: '#EE4D2D',
  coin: '#F7B731',
  onCoin: '#7A4300',
  qrModule: '#000000',
  paper: '#FFFFFF',
  paperLine: '#9CC3E6',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  inputBackground: '#F3F4F6',
  segmentTrack: '#EBEBED',
  segmentSelected: '#FFFFFF',
  totalsBackground: '#F9FAFB',
  toastBackground: '#FFFFFF',
  border: '#E5E7EB',
  strongBorder: '#C4C9D1',
  text: '#1F2937',
  textSecondary: '#5B6472',
  primary: '#0066CC',
  onPrimary: '#FFFFFF',
  info: '#004F85',
  infoBackground: '#E1EEF8',
  danger: '#C81E1E',
  dangerBackground: '#FEE2E2',
  success: '#1D752F',
  successBackground: '#E3F6E8',
  warning: '#92400E',
  warningBackground: '#FEF3C7',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.18)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#151718',
  surface: '#1D2023',
  inputBackground: '#24282C',
  segmentTrack: '#24282C',
  segmentSelected: '#3A4047',
  totalsBackground: '#1D2023',
  toastBackground: '#2C3137',
  border: '#30353A',
  strongBorder: '#4B525A',
  text: '#ECEDEE',
  textSecondary: '#9CA3AF',
  primary: '#6CB4FF',
  onPrimary: '#06243F',
  info: '#9CCDFF',
  infoBackground: '#12304A',
  danger: '#FF8A80',
  dangerBackground: '#3B1D1D',
  success: '#6FD98A',
  successBackground: '#14301C',
  warning: '#FBC96B',
  warningBackground: '#3A2C10',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** Each tone is a foreground with the tinted background that it is legible on. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'inputBackground' },
  info: { foreground: 'info', background: 'infoBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
