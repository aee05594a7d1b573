export function createSyncService(context, services) {
  return {
    logIn: request => services.auth.verifyPin(request),
    canSendMail: async () => false,
    handleRestore: async () => context.changes.emit({origin: 'device'}),
  };
}
