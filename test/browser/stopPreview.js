module.exports = function stopPreview() {
  globalThis.previewProcess.kill();
};
