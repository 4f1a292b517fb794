/** The background that goes with each foreground tone. */
export const SOFT_BACKGROUND_CLASSES = {
  text: 'bg-background',
  muted: 'bg-surface',
  accent: 'bg-accent-soft',
  danger: 'bg-danger-soft',
  warning: 'bg-warning-soft',
  info: 'bg-info-soft',
};
