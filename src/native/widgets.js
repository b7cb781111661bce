import { Platform } from 'react-native';

/** Each platform's library looks up its native module on import, so only one is loaded. */
export function createWidgets(dependencies) {
  return Platform.OS === 'ios'
    ? require('./ios-widgets.js').createIosWidgets(dependencies)
    : require('./android-widgets.js').createAndroidWidgets(dependencies);
}
