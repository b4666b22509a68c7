import type { Catalog } from '../Catalog';

export const courier: Catalog<'courier'> = {
  reconnecting: 'Connection lost. Reconnecting…',
  vehicles: {
    moped: 'Moped',
    bicycle: 'Bicycle',
    car: 'Car',
  },
  application: {
    title: 'Become a courier',
    profile: 'My courier profile',
    invitation: 'Deliver in your neighbourhood',
    intro: {
      title: 'Deliver with Houma',
      message: 'You choose your hours and keep the whole delivery fee.',
    },
    vehicle: 'Vehicle',
    city: 'City',
    cityRequired: 'Enter your city.',
    documents: 'No documents to send: the Houma team checks your papers in person.',
    submit: 'Send application',
    reason: 'Reason: {{reason}}',
    pending: {
      title: 'Under review',
      message: 'The Houma team will call you to check your papers. The answer will appear here.',
      action: 'Edit application',
    },
    verified: {
      title: 'Profile verified',
      message: 'Go online to receive jobs near you.',
      action: 'Go to Jobs',
    },
    rejected: {
      title: 'Application rejected',
      message: 'You can correct it and send it again.',
      action: 'Correct and resubmit',
    },
    suspended: {
      title: 'Courier account suspended',
      message: 'You no longer receive jobs. Contact the Houma team to restore your account.',
    },
  },
  availability: {
    title: 'Jobs',
    map: 'Map of your position',
    switch: 'Online',
    online: 'You are online',
    offline: 'You are offline',
    status: {
      waiting: 'Waiting for a job nearby',
      offline: 'Go online to receive jobs',
      locating: 'Finding your position…',
      delivering: 'A job is in progress',
    },
    stats: {
      jobs: 'Jobs today',
      earnings: 'Earned today',
      average: 'Per job',
    },
    privacy: 'Location is shared during jobs only.',
    keepAppOpen: 'Keep Houma on screen to receive jobs.',
    alertsLimited: 'You may miss a job while the screen is locked.',
    checkAlerts: 'Check',
    offlineReasons: {
      offers_expired: 'Two offers in a row went unanswered. Go online again when you are ready.',
      position_stale: 'Your position was more than 2 hours old. Go online again to update it.',
    },
    suspendedDuringDelivery:
      'Your account is suspended. Finish this job: you will not receive another.',
    updatePosition: 'Update my position',
    positionUpdated: 'Position updated.',
    noFix: 'Your position was not found. Turn on the phone’s location and try again.',
    openDelivery: 'Open the job',
    confirmOffline: {
      title: 'Go offline during the job?',
      message:
        'Before pickup, the job goes to another courier. After pickup you must still deliver it, but the customer no longer sees your position.',
      confirm: 'Go offline',
    },
  },
  permission: {
    title: 'Allow location “Always”',
    explanation:
      'During a job, Houma sends your location to the customer and the restaurant, even when the app is closed. Accept the first request, then choose “Always”.',
    refused: 'Without this permission, you cannot go online.',
    banner: 'You cannot be online unless location is set to “Always”.',
    locked: {
      title: 'Even with the phone locked',
      message: 'The customer follows the order on its way',
    },
    stop: {
      title: 'Stops automatically',
      message: 'As soon as the order is delivered',
    },
    openSettings: 'Open settings',
    settings: 'Settings',
    settingsFailed: 'Open the phone’s settings, then Houma, then Location.',
  },
  offer: {
    title: 'New job',
    heading: 'New job · {{distance}}',
    map: 'Map of the offered route',
    fee: 'Your fee, flat rate',
    pickupAt: 'Pickup · ready at {{time}}',
    pickupReady: 'Pickup · ready now',
    drop: 'Drop-off',
    unknownArea: 'Customer’s address',
    collect: 'To collect',
    changeFor: 'Change for {{amount}}',
    accept: 'Accept',
    decline: 'Decline',
    expired: {
      title: 'Offer expired',
      message: 'After two unanswered offers in a row, you are put offline.',
    },
    withdrawn: {
      title: 'Job no longer available',
      message: 'The order was cancelled or given to someone else.',
    },
  },
};
