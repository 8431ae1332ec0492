export const LIGHT_COLORS = {
  surface: '#f8f6f1',
  sunken: '#efe7da',
  text: '#221f1b',
  muted: '#6a645c',
  border: '#d5cdbf',
  divider: '#e9e3d7',
  accent: '#c22d14',
  onAccent: '#ffffff',
  accentWash: '#f9ebe5',
  success: '#22773f',
  warning: '#8f6200',
  warningWash: '#faf1dc',
  waveformPeak: '#cfc6b6',
  waveformBass: '#4a3b2c',
  pressed: 'rgba(34, 31, 27, 0.12)',
  glow: 'rgba(194, 45, 20, 0)',
  backdrop: 'rgba(11, 7, 5, 0.6)'
}

export const DARK_COLORS = {
  surface: '#130c09',
  sunken: '#0b0705',
  text: '#ffe9dc',
  muted: '#b8978a',
  border: '#4d2a20',
  divider: '#2c1913',
  accent: '#ff5a3a',
  onAccent: '#130c09',
  accentWash: '#2f150f',
  success: '#6fd68a',
  warning: '#ffb938',
  warningWash: '#2b1e0d',
  waveformPeak: '#7a2f20',
  waveformBass: '#ff5a3a',
  pressed: 'rgba(255, 233, 220, 0.16)',
  glow: 'rgba(255, 90, 58, 0.45)',
  backdrop: 'rgba(0, 0, 0, 0.75)'
}
