export const onboarding = {
  tagline: 'Help knows where you are',
  signIn: 'Sign in',
  openSignUp: 'Create an account',
  forgotPassword: 'Forgot password?',
  signedOut: {
    requested: {
      title: 'You have signed out',
      message: 'This phone sends and receives no alerts until you sign in.',
    },
    expired: {
      title: 'You have been signed out',
      message:
        'Your sign-in expired, or your password or account was changed on another phone. Protection is off until you sign in again.',
    },
    deleted: {
      title: 'Your account has been deleted',
      message:
        'Your data has been removed from the service and from this phone.',
    },
  },
  signUp: {
    title: 'New account',
    role: 'How will you use Vestline?',
    roleHint: 'This cannot be changed later. You would need a new account.',
    roleRequired: 'Choose wearer or guardian.',
    readTerms: 'Read the terms',
    consent: 'I agree to the privacy and location terms',
    submit: 'Create my account',
  },
  roles: {
    wearer: {label: 'Wearer', description: 'I wear an airbag vest.'},
    guardian: {
      label: 'Guardian',
      description: 'I look after a wearer.',
    },
  },
  reset: {
    title: 'Reset your password',
    introduction: 'Enter the e-mail address of your account to get a code.',
    email: {
      title: 'Check your e-mail',
      message:
        'If {{email}} has an account, a code is on its way. Look in the spam folder too.',
    },
    operator: {
      title: 'Ask the operator for a code',
      message:
        'This service sends no e-mail. The organisation that provides Vestline to you can give you a code for {{email}}.',
    },
    submit: 'Save and sign in',
  },
};
