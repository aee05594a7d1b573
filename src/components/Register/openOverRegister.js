/** Leaves the stack as the Register and one route, so Back skips a finished payment or the camera. */
export function openOverRegister(navigation, name, params) {
  const [registerRoute] = navigation.getState().routes;
  navigation.reset({index: 1, routes: [registerRoute, {name, params}]});
}
