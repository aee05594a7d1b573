export function createDeviceRoutes({devices}) {
  return {
    createJoinCode: {handle: () => devices.createJoinCode()},
    joinDevice: {handle: ({body}) => devices.joinDevice(body)},
    listDevices: {
      handle: async () => ({devices: await devices.listDevices()}),
    },
    revokeDevice: {handle: ({params}) => devices.revokeDevice(params.deviceId)},
  };
}
