import NetInfo from '@react-native-community/netinfo';

// By default the library polls a Google address to test for internet access.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  /** The address on Wi-Fi or Ethernet, or null. */
  async getLocalAddress() {
    const {details} = await NetInfo.refresh();
    return details?.ipAddress && details.ipAddress !== '0.0.0.0'
      ? details.ipAddress
      : null;
  },
};
