import {captureRef} from 'react-native-view-shot';
import {files} from './files';

export const viewCapture = {
  /**
   * `ref` is a View with `collapsable={false}`. It is drawn whole, also where a ScrollView clips it.
   * The library's own file may lie outside the cache directory, from which alone Android shares.
   */
  async captureView(ref) {
    const capturedUri = await captureRef(ref, {
      format: 'png',
      result: 'tmpfile',
      // iOS's default method fails on a view much taller than the screen.
      useRenderInContext: true,
    });
    const path = `${files.cacheDirectory}/capture.png`;
    await files.moveFile(capturedUri, path);
    return path;
  },
};
