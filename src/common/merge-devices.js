/** Adds the devices of each factory to `baseDevices`. A factory receives all devices made before it. */
export function mergeDevices (baseDevices, deviceFactories) {
  return deviceFactories.reduce((devices, createDevices) => ({ ...devices, ...createDevices(devices) }), baseDevices)
}
