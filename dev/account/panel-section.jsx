// PLACEHOLDER: the owner overwrites this file.
export function AccountPanelSection () { return null }
