export const onboarding = {
  welcome: {
    tagline: 'Duchenne care, together',
    continue: 'Continue with email',
    revoked:
      'This phone was signed out from elsewhere, so its data and reminders have been removed.',
    track: {
      title: 'Keep track of each day',
      message: 'Medicines and symptoms, even offline.',
    },
    family: {
      title: 'Made for the whole family',
      message: 'Up to five profiles, on all of your phones.',
    },
    private: { title: 'Private to you', message: 'Only your family can open your health data.' },
  },
  signIn: {
    title: 'Sign in or sign up',
    message: 'We will email you a 6-digit code. There is no password to remember.',
    emailLabel: 'Email address',
    invalidEmail: 'Enter an email address, like name@example.org.',
    sendCode: 'Send code',
    secondParentTitle: 'Is your family already here?',
    secondParentMessage:
      'A second parent signs in with the family’s email address and recovery phrase, then chooses their own profile.',
    codeTitle: 'Check your email',
    codeMessage: 'We sent a 6-digit code to',
    codeLabel: 'Code',
    codeHint: 'It works for 10 minutes. If it does not arrive, look in your spam folder.',
    invalidCodeFormat: 'Enter the 6 digits from the email.',
    submit: 'Sign in',
    resend: 'Send a new code',
    codeSent: 'New code sent',
  },
  signInAgain: {
    title: 'Sign in again',
    explanation: {
      title: 'Nothing on this phone is lost',
      message: 'Syncing continues where it stopped. You do not need your recovery phrase.',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    message:
      'Your data and reminders are removed from this phone. To come back, you will need your email and your recovery phrase.',
    pendingWarning_one:
      '{{count}} change has not been synced. It will be lost if you sign out now.',
    pendingWarning_other:
      '{{count}} changes have not been synced. They will be lost if you sign out now.',
  },
  keySetup: {
    introTitle: 'Your security key',
    introMessage: 'Before you start, we create a personal key for {{email}}.',
    locked: {
      title: 'It locks your health data',
      message: 'Nobody else can read it, not even us.',
    },
    phrase: { title: 'It is 24 words', message: 'We call them your recovery phrase.' },
    otherPhone: {
      title: 'It opens your data elsewhere',
      message: 'Type it on a new phone, or on the other parent’s.',
    },
    warning: 'Without the phrase, your data cannot be recovered. We do not have a copy.',
    showPhrase: 'Show my phrase',
    phraseTitle: 'Your recovery phrase',
    phraseMessage: 'Write these words down in order, or print them. Keep them somewhere safe.',
    print: 'Print a recovery sheet',
    saved: 'I have saved it',
    confirmTitle: 'Check your copy',
    confirmMessage: 'Type these three words from your recovery phrase.',
    wordLabel: 'Word {{number}}',
    confirm: 'Confirm',
  },
  recoverySheet: {
    title: 'Alongside recovery sheet',
    account: 'For the account {{email}}',
    usage:
      'To open your data on another phone, sign in to Alongside with this email address, then type the 24 words in order.',
    warning:
      'Keep this sheet somewhere safe. Anyone who has it and can read your email can see your family’s health data. Without it, your data cannot be recovered.',
  },
  keyRestore: {
    title: 'Welcome back',
    message: 'Type or paste your family’s 24-word recovery phrase to open your data on this phone.',
    label: 'Recovery phrase',
    wordCount: '{{typed}} of {{total}} words',
    paste: 'Paste',
    submit: 'Open my data',
    otherAccount: 'Use another account',
    lost: 'I have lost the phrase',
    newTitle: 'New recovery phrase',
    newMessage:
      'Type or paste the new 24 words. The account’s new data then replaces what is on this phone.',
  },
  lostPhrase: {
    title: 'Lost your phrase?',
    message: 'We do not have a copy, so we cannot open your data for you. You may still find it.',
    suggestionsCaption: 'Try this first',
    suggestions: {
      otherPhone: {
        title: 'Is another phone signed in?',
        message: 'On that phone, open More, then Settings, then Recovery phrase.',
      },
      sheet: {
        title: 'Did you print it?',
        message: 'Look for a page called “Alongside recovery sheet”, or ask your family.',
      },
    },
    lastResortCaption: 'If it is gone',
    resetHint: 'Erases your data and keeps the account',
    deleteHint: 'Erases your data and the account',
  },
  keyReset: {
    title: 'Start again',
    facts: {
      health: {
        title: 'All profiles are erased',
        message:
          'With their trackers, medicines and history. Finding the old phrase later will not bring them back.',
      },
      community: {
        title: 'Posts and chats are erased',
        message: 'Your profiles leave the community.',
      },
      phones: {
        title: 'Other phones stop syncing',
        message: 'Each offers to export its own copy, then asks for the new phrase.',
      },
      afterwards: {
        title: 'You get a new phrase',
        message: 'The account starts empty. If you have an export, you can import it in Settings.',
      },
    },
    finalWarning: 'This erases your whole family’s data. It cannot be undone.',
    confirm: 'Erase and start again',
  },
  keyConflict: {
    title: 'Syncing has stopped',
    notice: 'This phone has stopped syncing. Changes are saved only here.',
    noticeAction: 'See what to do',
    newKey: {
      title: 'Your account has a new phrase',
      message: 'It was started again from empty on another phone, with a new recovery phrase.',
      action: 'Enter the new phrase',
    },
    awaitingNewKey: {
      title: 'Your account is being reset',
      message:
        'It was started again from empty on another phone. Finish setting up the new phrase there, or do it here.',
      action: 'Set up the new phrase here',
    },
    serverBehind: {
      title: 'This phone has the latest copy',
      message:
        'Alongside does not have this phone’s data, for example after going back to a backup. Nothing on this phone is lost.',
      action: 'Restore from this phone',
    },
    awaitingRestore: {
      title: 'Another phone has the latest copy',
      message:
        'Alongside went back to an earlier backup. On a phone that has your data, choose “Restore from this phone”. This one then continues by itself.',
    },
    export: 'Export this phone’s data',
    exportAdvice:
      'This phone may have the only copy of your earlier data. Export it first, and import it in Settings afterwards.',
    onlyCopy:
      'This erases the earlier data on this phone. Unless you exported it, it may be gone for good.',
    setUpTitle: 'Start from empty on this phone?',
    setUpConfirm: 'Erase and continue',
    reinstate: {
      title: 'This phone’s data goes back to your account',
      message:
        'It replaces anything stored under an earlier phrase. Your current phrase keeps working. Posts and chats do not come back.',
    },
  },
  firstDownload: {
    title: 'Getting your data ready',
    message: 'We are bringing your history to this phone. Please keep the app open.',
    failedTitle: 'Your data has not all arrived yet',
  },
};
