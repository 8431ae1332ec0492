// PLACEHOLDER: the owner overwrites this file.
export function RecordingPanelSection () { return null }
