// PLACEHOLDER: the owner overwrites this file.
export function createPublishingPreviewDevices () { return {} }
