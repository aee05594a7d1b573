import {render, screen} from '@testing-library/react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {Camera} from 'react-native-vision-camera';
import {camera} from './camera';
import {photoPicker} from './photoPicker';

jest.mock('react-native-vision-camera', () => {
  const FakeCamera = Object.assign(() => null, {
    getAvailableCameraDevices: jest.fn(),
    requestCameraPermission: jest.fn(),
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
  Camera.requestCameraPermission.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await photoPicker.pickPhoto({source: 'camera'})).toBeNull();
});

test('taking a photo is refused without camera access', async () => {
  Camera.requestCameraPermission.mockResolvedValue('denied');

  await expect(photoPicker.pickPhoto({source: 'camera'})).rejects.toMatchObject(
    {
      code: 'photoCameraRefused',
    },
  );
});
