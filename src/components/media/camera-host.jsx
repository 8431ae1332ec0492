// PLACEHOLDER: the owner overwrites this file.
export function CameraHost () { return null }
