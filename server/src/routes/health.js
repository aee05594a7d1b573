export function createHealthRoutes({host}) {
  return {
    // Reading the epoch proves that the database answers.
    getHealth: {
      handle: async () => ({epoch: await host.getEpoch(), status: 'ok'}),
    },
  };
}
