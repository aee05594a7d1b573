import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';

export const fonts = {
  /** Reads a font that the native project bundles from src/assets/fonts. */
  async readFont(fontName) {
    const relativePath = `fonts/${fontName}.ttf`;
    const base64 = await (Platform.OS === 'android'
      ? RNFS.readFileAssets(relativePath, 'base64')
      : RNFS.readFile(`${RNFS.MainBundlePath}/${relativePath}`, 'base64'));
    return Buffer.from(base64, 'base64');
  },
};
