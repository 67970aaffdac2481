export const COLORS = {
  text: '#212121',
  secondaryText: '#55595E',
  white: '#FFFFFF',
  primary: '#0060AF',
  accent: '#00AEEF',
  danger: '#B4030C',
  success: '#00715D',
  successRing: '#00967C',
  warningRing: '#B86E00',
  background: '#F0F4F8',
  divider: '#E3E7EC',
  inputBorder: '#767B82',
  scrim: '#212121B3',
} as const;

/** Text colour and fill of a chip, a notice or an icon badge. */
export const TONES = {
  success: {color: '#00604F', fill: '#DFF5EF'},
  warning: {color: '#7A4A00', fill: '#FFF1DB'},
  neutral: {color: '#45484A', fill: COLORS.divider},
  info: {color: '#004C8C', fill: '#DDF3FD'},
  danger: {color: COLORS.white, fill: COLORS.danger},
} as const;
export type Tone = keyof typeof TONES;

/** White text is readable on `dark` only. `fade` continues below it. */
export const GRADIENTS = {
  standard: {
    dark: ['#2F398F', '#0F6DB6'],
    fade: ['#0F6DB6', '#66CEF5', COLORS.background, COLORS.background],
  },
  alarm: {
    dark: ['#7D0208', COLORS.danger],
    fade: [COLORS.danger, COLORS.background, COLORS.background],
  },
} as const;
export type GradientName = keyof typeof GRADIENTS;

export const SPACING = {xs: 4, sm: 8, md: 10, lg: 18, xl: 24} as const;

export const RADII = {tile: 16, header: 22, card: 25, leaf: 50} as const;

export const SIZES = {
  minTarget: 48,
  control: 56,
  largeButton: 72,
  countdownButton: 104,
  icon: 22,
} as const;

export const PRESSED_OPACITY = 0.6;

const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

/** `maxScale` limits the system's text size multiplier. */
export const TEXT_VARIANTS = {
  body: {fontFamily: FONTS.regular, fontSize: 17, maxScale: 2},
  strong: {fontFamily: FONTS.semiBold, fontSize: 17, maxScale: 2},
  small: {fontFamily: FONTS.regular, fontSize: 15, maxScale: 2},
  label: {fontFamily: FONTS.medium, fontSize: 15, maxScale: 2},
  smallStrong: {fontFamily: FONTS.semiBold, fontSize: 15, maxScale: 2},
  title: {fontFamily: FONTS.semiBold, fontSize: 20, maxScale: 1.7},
  button: {fontFamily: FONTS.semiBold, fontSize: 17, maxScale: 1.65},
  largeButton: {fontFamily: FONTS.semiBold, fontSize: 24, maxScale: 1.25},
  headline: {fontFamily: FONTS.bold, fontSize: 28, maxScale: 1.2},
  display: {fontFamily: FONTS.bold, fontSize: 36, maxScale: 1},
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
