import {View} from 'react-native';
import {createFakeCamera} from '../../test/fakes/camera';

/** The fake camera, with a view that takes the viewfinder's space. */
export function createCameraStandIn() {
  const camera = createFakeCamera();
  const FakeCodeScanner = camera.CodeScanner;
  camera.CodeScanner = function CodeScanner({style, ...props}) {
    return (
      <View testID="camera" style={style}>
        <FakeCodeScanner {...props} />
      </View>
    );
  };
  return camera;
}
