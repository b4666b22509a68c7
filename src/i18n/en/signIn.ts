import type { Catalog } from '../Catalog';

export const signIn: Catalog<'signIn'> = {
  brandName: 'houma',
  phone: {
    title: 'Your number',
    message: 'Get a code by SMS to order.\nYour basket is kept.',
    label: 'Phone number',
    invalid: 'Enter a Moroccan mobile number, starting with 06 or 07.',
    submit: 'Get the code',
    privacy: 'How we use your number',
  },
  code: {
    title: 'Enter the code',
    sentTo: 'Sent to <phone/>, valid for {{duration}}.',
    label: '6-digit code',
    resend: 'Resend the code',
    resendIn: 'Resend the code in {{countdown}}',
    resent: 'A new code has been sent.',
    incorrect_one: 'Wrong code. You have {{count}} attempt left.',
    incorrect_other: 'Wrong code. You have {{count}} attempts left.',
  },
  name: {
    title: 'Welcome to the houma',
    message: 'First order? Tell us your name.',
    label: 'Full name',
  },
  prompt: {
    title: 'You are not signed in',
    action: 'Sign in',
  },
};
