/** Settings. */
export const settings = {
  editProfile: 'Edit name and avatar',
  profileSaved: 'Saved',
  leaveBy: {
    buffer: 'Leave-by buffer',
    explained: 'Minutes to spare. Every leave-by time comes that much earlier.',
    less: 'One minute less',
    more: 'One minute more',
    outOfRange: (min: number, max: number) => `Enter a whole number from ${min} to ${max}.`,
  },
  places: {
    title: 'Places on this device',
    noFavorites: 'No favorites yet',
    noFavoritesExplained: 'Star a place while choosing a destination.',
    noRecents: 'No recents',
    noRecentsExplained: 'Places you plan a meetup at show up here.',
    removeRecent: (name: string) => `Remove ${name} from recents`,
    clearRecents: 'Clear recents',
  },
  permissions: {
    title: 'Permissions',
    states: {
      granted: 'Allowed',
      undetermined: 'Not asked yet',
      denied: 'Not allowed',
      unavailable: 'Not available',
    },
    location: {
      name: 'Location',
      purpose: 'Works out your arrival time on this device, only while you use the app.',
      unavailable: 'Browsers give location only to pages served over HTTPS.',
    },
    notifications: {
      name: 'Notifications',
      purpose: 'Tell you when to leave, and when a plan goes live or changes.',
      unavailable: "This browser can't show them here. Add plans to your calendar for a reminder.",
    },
    exactAlarms: {
      name: 'Exact reminders',
      purpose: 'Without them, reminders are set early and may drift.',
    },
    allow: (name: string) => `Allow ${name.toLowerCase()}`,
    openSettings: 'Open system settings',
    blockedInBrowser: 'To allow it, open the site settings beside the address bar.',
  },
  server: {
    title: 'Server',
    address: 'Server address',
    explained: 'Each server has its own meetups. Yours here stay, for when you come back.',
    switchTo: 'Use this server',
    notAnAddress: 'Enter an address like meet.example.org.',
    noAnswer: 'No Meetup Eta server answered at that address.',
  },
  about: 'Privacy and credits',
  whatsShared: "What's shared",
  credits: {
    title: 'Credits',
    explained: 'The app is built on open data. Each row opens its source.',
    sources: [
      {
        name: 'Maps, roads and places',
        credit: '© OpenStreetMap contributors, ODbL',
        link: 'https://www.openstreetmap.org/copyright',
      },
      { name: 'Towns', credit: 'GeoNames, CC BY 4.0', link: 'https://www.geonames.org' },
      {
        name: 'Airports',
        credit: 'OurAirports, public domain',
        link: 'https://ourairports.com/data/',
      },
      {
        name: 'Time zones',
        credit: 'Timezone Boundary Builder, ODbL',
        link: 'https://github.com/evansiroky/timezone-boundary-builder',
      },
    ],
  },
  erase: {
    action: 'Delete local data and identity',
    question: 'Delete everything?',
    explained:
      'Your name and meetups go from this device and the server, and your saved places from this device. Meetups you host are handed over or ended. This cannot be undone.',
    offline: "You're offline, so the server's part follows once it can be reached.",
    confirm: 'Delete',
  },
} as const;
