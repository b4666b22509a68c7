import type { Catalog } from '../Catalog';

export const myRestaurant: Catalog<'myRestaurant'> = {
  notice: {
    pending: 'Your application is being verified.',
    rejected: 'Application rejected: {{reason}}',
    suspended: 'Restaurant suspended. Finish your active orders; you will get no new ones.',
    reason: 'Reason: {{reason}}',
    autoClosed: 'Closed automatically: two orders went unanswered.',
    paused: 'Paused until {{time}}.',
    outsideHours: 'Outside opening hours: you are not receiving orders.',
    nextOpening: 'Next opening: {{time}}.',
  },
  actions: {
    resubmit: 'Correct',
    reopen: 'Reopen',
    resume: 'Resume',
  },
  checklist: {
    title: 'Before you open',
    progress: '{{done}} of {{total}}',
    done: 'Done',
    verification: {
      title: 'Verification by Houma',
      hint: 'Follow your application',
    },
    menu: {
      title: 'Build the menu',
      hint: 'Add at least one dish',
    },
    hours: {
      title: 'Set the opening hours',
      hint: 'The days and times you are open',
    },
  },
  validation: {
    name: 'Enter a name.',
    maxAmount: 'At most {{amount}}.',
    prepMinutes: 'Between {{min}} and {{max}} minutes.',
  },
};
