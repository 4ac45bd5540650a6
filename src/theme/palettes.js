// The colours that no company can change: neutrals, status tones and avatars.
export const DEFAULT_PRIMARY_COLOR = '#4F46E5';
export const DEFAULT_ACCENT_COLOR = '#F2A33A';

const sharedColors = {
  offlineBanner: '#344054',
  onToast: '#FFFFFF',
  dangerFill: '#D92D20',
  onDangerFill: '#FFFFFF',
};

export const lightPalette = {
  colors: {
    ...sharedColors,
    background: '#F4F5F7',
    surface: '#FFFFFF',
    surfaceVariant: '#F2F4F7',
    track: '#EAECF0',
    border: '#E4E7EC',
    divider: '#EAECF0',
    outline: '#D0D5DD',
    text: '#101828',
    textSecondary: '#475467',
    caption: '#667085',
    toast: '#101828',
    scrim: 'rgba(16, 24, 40, 0.45)',
    pressed: 'rgba(16, 24, 40, 0.08)',
  },
  tones: {
    success: { dot: '#17B26A', text: '#067647', background: '#ECFDF3' },
    warning: { dot: '#F79009', text: '#B54708', background: '#FFFAEB' },
    danger: { dot: '#F04438', text: '#B42318', background: '#FEF3F2' },
    info: { dot: '#2E90FA', text: '#175CD3', background: '#EFF8FF' },
    neutral: { dot: '#98A2B3', text: '#475467', background: '#F2F4F7' },
  },
};

export const darkPalette = {
  colors: {
    ...sharedColors,
    background: '#0C111D',
    surface: '#171D2A',
    surfaceVariant: '#232B3B',
    track: '#2B3445',
    border: '#2B3445',
    divider: '#252D3D',
    outline: '#4A5568',
    text: '#F5F6F8',
    textSecondary: '#C3CAD6',
    caption: '#98A2B3',
    toast: '#344054',
    scrim: 'rgba(0, 0, 0, 0.6)',
    pressed: 'rgba(245, 246, 248, 0.1)',
  },
  tones: {
    success: { dot: '#17B26A', text: '#75E0A7', background: '#0F2E25' },
    warning: { dot: '#F79009', text: '#FEC84B', background: '#35280F' },
    danger: { dot: '#F04438', text: '#FDA29B', background: '#3A1A1C' },
    info: { dot: '#2E90FA', text: '#84CAFF', background: '#12284A' },
    neutral: { dot: '#98A2B3', text: '#C3CAD6', background: '#232B3B' },
  },
};

export const avatarPalette = [
  { background: '#E0EAFF', text: '#3538CD' },
  { background: '#DCFAE6', text: '#067647' },
  { background: '#FEF0C7', text: '#93370D' },
  { background: '#FCE7F6', text: '#C11574' },
  { background: '#D1E9FF', text: '#175CD3' },
  { background: '#EBE9FE', text: '#5925DC' },
];
