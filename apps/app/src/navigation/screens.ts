import { lazy } from 'react';

export { HomeScreen } from '../screens/home/home-screen';

export const CalendarScreen = lazy(async () => ({
  default: (await import('../screens/calendar/calendar-screen')).CalendarScreen,
}));
export const CreateScreen = lazy(async () => ({
  default: (await import('../screens/create/create-screen')).CreateScreen,
}));
export const EditScreen = lazy(async () => ({
  default: (await import('../screens/edit/edit-screen')).EditScreen,
}));
export const JoinScreen = lazy(async () => ({
  default: (await import('../screens/join/join-screen')).JoinScreen,
}));
export const MeetupScreen = lazy(async () => ({
  default: (await import('../screens/meetup/meetup-screen')).MeetupScreen,
}));
export const SettingsScreen = lazy(async () => ({
  default: (await import('../screens/settings/settings-screen')).SettingsScreen,
}));
export const ShareScreen = lazy(async () => ({
  default: (await import('../screens/share/share-screen')).ShareScreen,
}));
export const WhatsSharedScreen = lazy(async () => ({
  default: (await import('../screens/whats-shared/whats-shared-screen')).WhatsSharedScreen,
}));
