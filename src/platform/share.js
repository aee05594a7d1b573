import Share from 'react-native-share';
import {createNamedUri} from './fileUris';

export const share = {
  /** True means that an app was chosen, not that it printed or sent the file. */
  async shareFile(file) {
    const {success} = await Share.open({
      url: await createNamedUri(file),
      type: file.mimeType,
      failOnCancel: false,
    });
    return success;
  },
};
