import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

export const screen = {
  setKeepAwake: isKeptAwake =>
    isKeptAwake ? activateKeepAwake() : deactivateKeepAwake(),
};
