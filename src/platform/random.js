export const random = {
  getBytes: byteCount =>
    global.crypto.getRandomValues(new Uint8Array(byteCount)),
};
