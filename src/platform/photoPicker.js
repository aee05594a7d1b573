import {DomainError} from '@tillwell/core';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {camera} from './camera';

/** A photo is stored in the database and synced, so it is as small as a tile allows. */
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 256,
  maxHeight: 256,
  quality: 0.6,
  includeBase64: true,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

async function takePhoto() {
  // The manifest declares CAMERA, so Android's camera app opens only once it is granted.
  const access = await camera.requestAccess();
  if (access !== 'granted') {
    throw new DomainError('photoCameraRefused', `Camera access is ${access}`);
  }
  return launchCamera(PICKER_OPTIONS);
}

export const photoPicker = {
  async pickPhoto({source}) {
    const {didCancel, errorCode, errorMessage, assets} = await (source ===
    'camera'
      ? takePhoto()
      : launchImageLibrary(PICKER_OPTIONS));
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new DomainError('invalidPhoto', `${errorCode}: ${errorMessage}`);
    }
    const [{type, base64}] = assets;
    // iOS reports the unregistered type image/jpg.
    return `data:${type.replace('/jpg', '/jpeg')};base64,${base64}`;
  },
};
