/** The theme colours of a Badge, a Notice or a StateView, by tone. */
export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  success: { background: 'primaryTint', foreground: 'primaryText' },
  warning: { background: 'warningTint', foreground: 'warningText' },
  error: { background: 'errorTint', foreground: 'errorText' },
};
