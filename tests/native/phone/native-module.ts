import { installExpoGlobalPolyfill } from 'expo-modules-core/src/polyfill/dangerous-internal';

installExpoGlobalPolyfill();

/** Puts a stand-in where Expo's JavaScript looks for a Swift or Kotlin module. */
export function nativeModule(name, members = {}) {
  const module = Object.assign(new globalThis.expo.NativeModule(), members, {
    __expo_module_name__: name,
  });
  globalThis.expo.modules[name] = module;
  return module;
}

/** A system permission. `answer` is what the person taps if asked. */
export class SystemPermission {
  status = 'undetermined';
  canAskAgain = true;
  answer = 'granted';
  prompts = 0;

  get granted() {
    return this.status === 'granted';
  }

  read() {
    return { status: this.status, granted: this.granted, canAskAgain: this.canAskAgain };
  }

  request() {
    if (!this.granted && this.canAskAgain) {
      this.prompts += 1;
      this.set(this.answer);
    }
    return this.read();
  }

  set(status) {
    this.status = status;
    this.canAskAgain = status !== 'denied';
  }
}
