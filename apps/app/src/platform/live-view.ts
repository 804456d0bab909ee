import type { LiveView } from '@meetup-eta/client';
import { LiveViewNative } from '../../modules/live-view';

export const liveView: LiveView = {
  showing: () => LiveViewNative.showing(),
  start: (model) => LiveViewNative.start(JSON.stringify(model)),
  update: (model) => LiveViewNative.update(JSON.stringify(model)),
  end: (meetupId) => LiveViewNative.end(meetupId),
  schedule: (model, at) => LiveViewNative.schedule(JSON.stringify(model), at),
};
