import { AppState } from 'react-native';
import { nativeModule } from './native-module';

/** As on iOS, which starts and schedules a view only for an app in the foreground. */
export const lockScreen = {
  /** The live views' models, by meetup. */
  views: new Map(),
  /** `{ model, at }` for those still to appear, by meetup. */
  scheduled: new Map(),
  issueToken: (token) => module.emit('onToken', token),

  /** Starts what is scheduled up to now. */
  fireAlarms() {
    for (const { model, at } of [...lockScreen.scheduled.values()]) {
      if (at <= Date.now()) show(model);
    }
  },

  reset() {
    lockScreen.views.clear();
    lockScreen.scheduled.clear();
  },
};

function show(model) {
  lockScreen.scheduled.delete(model.meetupId);
  lockScreen.views.set(model.meetupId, model);
}

function end(meetupId) {
  lockScreen.scheduled.delete(meetupId);
  lockScreen.views.delete(meetupId);
}

const module = nativeModule('LiveView', {
  showing: async () => [...lockScreen.views.keys(), ...lockScreen.scheduled.keys()],
  async start(json) {
    const model = JSON.parse(json);
    if (AppState.currentState !== 'active' && !lockScreen.views.has(model.meetupId)) return false;
    show(model);
    return true;
  },
  async update(json) {
    const model = JSON.parse(json);
    if (lockScreen.views.has(model.meetupId)) show(model);
  },
  end: async (meetupId) => end(meetupId),
  async schedule(json, at) {
    const model = JSON.parse(json);
    end(model.meetupId);
    if (AppState.currentState === 'active') lockScreen.scheduled.set(model.meetupId, { model, at });
  },
});
