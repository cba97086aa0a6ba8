export const colors = {
  navy: '#233E55',
  navyLight: '#48698A',
  navyDark: '#182C3E',
  slate: '#5D768B',
  slateDark: '#4B6377',
  mint: '#E5F8F7',
  amber: '#F5B951',
  danger: '#B42318',
  dangerDark: '#8A1A12',

  page: '#F6F8FA',
  surface: '#FFFFFF',
  surfaceTint: '#ECF1F7',
  surfaceMuted: '#E9EDF1',
  pressed: '#DDE5EE',
  pressedOnDark: 'rgba(255, 255, 255, 0.18)',
  backdrop: 'rgba(12, 24, 36, 0.6)',
  camera: '#000000',

  divider: '#E1E6EC',
  controlBorder: '#7C8D9D',

  text: '#111827',
  textMuted: '#525E6D',
  textDisabled: '#8793A1',
  textOnDark: '#FFFFFF',
  textOnDarkMuted: '#C9D6E0',
};

/** Colour pairs for tags, notices and icon discs. */
export const tones = {
  neutral: { foreground: '#414D5C', background: colors.surfaceMuted },
  info: { foreground: '#1B569B', background: '#E3EEFB' },
  success: { foreground: '#146C43', background: '#DFF5E8' },
  warning: { foreground: '#80500A', background: '#FDF0D5' },
  danger: { foreground: colors.danger, background: '#FDE9E7' },
};

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export const radii = { sm: 6, md: 10, card: 12, lg: 16, header: 28, pill: 999 };

export const sizes = {
  touchTarget: 48,
  button: 55,
  roundButton: 52,
  tabBar: 64,
  iconSmall: 16,
  icon: 22,
  iconLarge: 32,
  disc: 40,
  discLarge: 72,
  badge: 22,
  checkbox: 24,
  progressBar: 8,
  tabUnderline: 3,
  border: 1,
  borderThick: 2,
  dialogMaxWidth: 420,
  contentMaxWidth: 680,
};

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
};

/** Fixed bars scale less than content, so that they leave room for it. */
export const maxFontScales = { content: 2, bar: 1.4 };

export const shadows = {
  card: '0 1px 2px rgba(24, 44, 62, 0.08), 0 2px 10px rgba(24, 44, 62, 0.07)',
  raised: '0 6px 20px rgba(24, 44, 62, 0.24)',
  footer: '0 -2px 10px rgba(24, 44, 62, 0.08)',
};

/** Centres content and caps its width on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.contentMaxWidth,
  alignSelf: 'center',
};
