// PLACEHOLDER: the owner overwrites this file.
export function PlayerPanelSection () { return null }
