import {render, screen} from '@testing-library/react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {Camera} from 'react-native-vision-camera';
import {camera, createCamera} from './camera';
import {photoPicker} from './photoPicker';

jest.mock('react-native-vision-camera', () => {
  const FakeCamera = Object.assign(() => null, {
    getAvailableCameraDevices: jest.fn(),
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(async () => 'denied'),
  });
  return {
    Camera: FakeCamera,
    useCameraDevices: FakeCamera.getAvailableCameraDevices,
    useCodeScanner: options => options,
  };
});
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function setDevices(positions) {
  Camera.getAvailableCameraDevices.mockReturnValue(
    positions.map(position => ({position})),
  );
}

function renderScanner(onCode) {
  render(<camera.CodeScanner isActive onCode={onCode} />);
  return screen.UNSAFE_getByType(Camera).props;
}

beforeEach(() => setDevices(['front', 'back']));

test('access is unavailable without a camera', async () => {
  setDevices([]);

  expect(await camera.requestAccess()).toBe('unavailable');
});

test('a refusal is not followed by another request', async () => {
  const {requestAccess} = createCamera();
  Camera.requestCameraPermission.mockClear();
  // Android reports this status after the first refusal.
  Camera.getCameraPermissionStatus.mockReturnValue('not-determined');
  await requestAccess();

  expect(await requestAccess()).toBe('denied');
  expect(Camera.requestCameraPermission).toHaveBeenCalledTimes(1);
});

test("access that was granted in the system's settings is noticed", async () => {
  const {requestAccess} = createCamera();
  Camera.getCameraPermissionStatus.mockReturnValue('denied');
  await requestAccess();

  Camera.getCameraPermissionStatus.mockReturnValue('granted');

  expect(await requestAccess()).toBe('granted');
});

test.each([
  [['front', 'back'], 'back'],
  [['front'], 'front'],
])('of the cameras %j the scanner uses the %s one', (positions, position) => {
  setDevices(positions);

  expect(renderScanner().device).toEqual({position});
});

test('the scanner skips a code without a value', () => {
  const onCode = jest.fn();

  renderScanner(onCode).codeScanner.onCodeScanned([{}, {value: '4006381'}]);

  expect(onCode.mock.calls).toEqual([['4006381']]);
});

test('a photo from iOS becomes a JPEG data URI', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{type: 'image/jpg', base64: 'YQ=='}],
  });

  expect(await photoPicker.pickPhoto({source: 'library'})).toBe(
    'data:image/jpeg;base64,YQ==',
  );
});

test('a dismissed photo picker returns null', async () => {
  Camera.getCameraPermissionStatus.mockReturnValue('granted');
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await photoPicker.pickPhoto({source: 'camera'})).toBeNull();
});

test('taking a photo is refused without camera access', async () => {
  Camera.getCameraPermissionStatus.mockReturnValue('denied');

  await expect(photoPicker.pickPhoto({source: 'camera'})).rejects.toMatchObject(
    {
      code: 'photoCameraRefused',
    },
  );
});
