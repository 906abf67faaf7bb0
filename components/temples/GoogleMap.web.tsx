// react-native-maps breaks a web bundle merely by being imported, so a browser always gets the drawn locator.
export { Locator as GoogleMap } from './Locator';
