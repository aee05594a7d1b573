/* Replaces a service method in the page until it reloads, to show a loading or an error state. */

export function stallService(page, service, method) {
  return page.evaluate(
    call => {
      window.tillwell.services[call.service][call.method] = () =>
        new Promise(() => {});
    },
    {service, method},
  );
}

export function failService(page, service, method) {
  return page.evaluate(
    call => {
      window.tillwell.services[call.service][call.method] = () =>
        Promise.reject(new Error('disk I/O error'));
    },
    {service, method},
  );
}
