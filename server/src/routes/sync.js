export function createSyncRoutes({sync, host, mail}) {
  return {
    pullMutations: {
      handle: async ({query}) => ({
        ...(await sync.pullMutations(query)),
        canSendMail: mail.canSendMail,
      }),
    },
    pushMutations: {
      handle: ({caller, body}) =>
        sync.pushMutations({...body, access: caller.access}),
    },
    completeUpload: {
      handle: ({caller}) => host.completeUpload(caller.device.id),
    },
    listRejections: {
      handle: async () => ({rejections: await sync.listRejections()}),
    },
  };
}
