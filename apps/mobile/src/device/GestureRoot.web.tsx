// No screen has a gesture of its own in a browser, so the web build leaves the library out.
export { View as GestureRoot } from 'react-native';
