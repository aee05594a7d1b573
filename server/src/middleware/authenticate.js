/** Checks the bearer token against `endpoint` and sets `response.locals.caller`. */
export function authenticate(authService, endpoint) {
  return async (request, response, next) => {
    response.locals.caller = await authService.identifyCaller({
      endpoint,
      authorization: request.get('Authorization'),
    });
    next();
  };
}
