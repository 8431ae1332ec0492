// PLACEHOLDER: the owner overwrites this file.
export function PublishingPanelSection () { return null }
