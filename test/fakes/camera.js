import {useEffect} from 'react';
import {createEmitter} from 'services/createEmitter';

/** Shows no picture. `emitCode(code)` is a barcode in one frame; assign `access` to refuse. */
export function createFakeCamera() {
  const codes = createEmitter();

  function CodeScanner({isActive, onCode}) {
    useEffect(
      () => (isActive ? codes.subscribe(onCode) : undefined),
      [isActive, onCode],
    );
    return null;
  }

  const camera = {
    access: 'granted',
    requestAccess: async () => camera.access,
    emitCode: codes.emit,
    CodeScanner,
  };
  return camera;
}
