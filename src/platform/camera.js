import {
  Camera,
  useCameraDevices,
  useCodeScanner,
} from 'react-native-vision-camera';

const CODE_TYPES = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'code-128',
  'code-39',
  'itf',
  'qr',
  'data-matrix',
];

/** Some counter tablets have only a front camera. */
function chooseDevice(devices) {
  return devices.find(({position}) => position === 'back') ?? devices[0];
}

/** Calls `onCode` for every code in every frame. */
function CodeScanner({isActive, onCode, style}) {
  const device = chooseDevice(useCameraDevices());
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned: codes => codes.forEach(({value}) => value && onCode(value)),
  });
  return device ? (
    <Camera
      device={device}
      isActive={isActive}
      codeScanner={codeScanner}
      // A SurfaceView would ignore a dialog's rounded corners and its fading.
      androidPreviewViewType="texture-view"
      style={style}
    />
  ) : null;
}

/**
 * Prompts once per run of the app. On Android each request, even one that shows no prompt,
 * ends with a foreground event, on which the scanner asks for access again.
 */
export function createCamera() {
  let permissionRequest = null;
  return {
    CodeScanner,
    async requestAccess() {
      if (Camera.getAvailableCameraDevices().length === 0) {
        return 'unavailable';
      }
      permissionRequest ??= Camera.requestCameraPermission();
      await permissionRequest;
      return Camera.getCameraPermissionStatus() === 'granted'
        ? 'granted'
        : 'denied';
    },
  };
}

export const camera = createCamera();
