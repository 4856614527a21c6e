/** The fill and the label color, as keys of `theme.colors`, of each `Button` and `Chip` variant. */
const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onFill' },
  tinted: { background: 'accentTint', foreground: 'accentText' },
  premium: { background: 'premium', foreground: 'onFill' },
  premiumTinted: { background: 'premiumTint', foreground: 'premiumText' },
  neutral: { background: 'inputBackground', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  text: { background: 'transparent', foreground: 'accentText' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  danger: { background: 'dangerFill', foreground: 'onFill' },
  overlay: { background: 'photoOverlay', foreground: 'onFill' },
  onGradient: { background: 'onFill', foreground: 'accentOnWhite' },
  translucent: { background: 'onFillTint', foreground: 'onFill' },
};

export default VARIANT_COLORS;
