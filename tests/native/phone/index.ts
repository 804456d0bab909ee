// One phone for each Jest test file. Its parts stand in for Swift and Kotlin, as read from the
// libraries' sources; Expo's JavaScript and the app's adapters run as they are.
export { gps } from './gps';
export { lockScreen } from './lock-screen';
export { notifications } from './notifications';
export { storage } from './storage';
export { system } from './system';
