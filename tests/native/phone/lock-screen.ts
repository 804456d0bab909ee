import { AppState } from 'react-native';
import { nativeModule } from './native-module';

export const lockScreen = {
  /** The live views' models, by meetup. */
  views: new Map(),
  issueToken: (token) => module.emit('onToken', token),
  reset: () => lockScreen.views.clear(),
};

const module = nativeModule('LiveView', {
  showing: async () => [...lockScreen.views.keys()],
  async start(json) {
    if (AppState.currentState !== 'active') return false;
    const model = JSON.parse(json);
    lockScreen.views.set(model.meetupId, model);
    return true;
  },
  async update(json) {
    const model = JSON.parse(json);
    if (lockScreen.views.has(model.meetupId)) lockScreen.views.set(model.meetupId, model);
  },
  end: async (meetupId) => void lockScreen.views.delete(meetupId),
});
