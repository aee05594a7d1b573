export function createAuthRoutes({auth}) {
  return {
    logIn: {
      handle: ({caller, body}) => auth.logIn({...body, device: caller.device}),
    },
  };
}
