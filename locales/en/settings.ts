export const settings = {
  settings: {
    notifications: 'On this phone',
    reminders: 'Reminders',
    remindersOn: 'For doses and check-ins',
    remindersOff: 'This phone will not remind you of any dose',
    medicineNames: 'Show medicine names',
    medicineNamesHint: 'In reminders, where others may see them on the lock screen',
    privacy: 'Privacy and security',
    blocked: 'Blocked members',
    data: 'Your data',
    exportHint: 'A backup or a spreadsheet',
    importHint: 'From an earlier export',
    about: 'About',
    contact: 'Contact us',
    contactNamed: 'Contact {{name}}',
    version: 'Version',
    account: 'Account',
  },
  appearance: {
    title: 'Appearance',
    modeLabel: 'Light or dark',
    modes: { light: 'Light', dark: 'Dark', system: 'System' },
    modeHint: 'System follows this phone’s own setting.',
    accentLabel: 'Accent colour',
    accentHint: 'For buttons, links and highlights on this phone.',
  },
  privacy: {
    title: 'Who can see what',
    introduction:
      'Your health data is locked on your phone before it is sent anywhere. Only your recovery phrase opens it.',
    control: 'You stay in control',
    audiences: {
      family: 'Only your family',
      contact: 'Your family and the other person',
      members: 'Other members, if you join',
      operator: 'We, who run Alongside',
      phone: 'People around you',
    },
    facts: {
      health: {
        title: 'Health data and profiles',
        message:
          'Trackers, medicines, doses, notes, the emergency card and birth years. We cannot read them.',
      },
      phrase: {
        title: 'One phrase opens every profile',
        message:
          'Everyone signed in to this account sees all of its profiles and chats. Profiles have no lock of their own.',
      },
      chats: {
        title: 'Chat messages',
        message:
          'We cannot read them. If either of you reports a chat, our moderators see the messages sent with the report.',
      },
      profile: {
        title: 'Name, role and colour',
        message:
          'Only of profiles that have joined the community. Members cannot see which profiles belong together.',
      },
      posts: {
        title: 'Posts, replies and pictures',
        message: 'Every signed-in member can read them. We remove the location from pictures.',
      },
      region: {
        title: 'That you live nearby',
        message: 'Only if you turn on Nearby, and only as a rough area. Never your address.',
      },
      account: {
        title: 'Your email address and phones',
        message:
          'Also the model and internet address of each phone, and how many profiles you have.',
      },
      activity: {
        title: 'When you save something',
        message:
          'We see when something was saved and roughly how large it is, but not what it is. We see who chats with whom, and when.',
      },
      shared: {
        title: 'What you share',
        message:
          'Everything that members can see, your rough area, blocks and reports, and the feedback you send us.',
      },
      unlocked: {
        title: 'Your unlocked phone',
        message: 'Alongside opens without a password, so use a screen lock.',
      },
      files: {
        title: 'Exports and reports',
        message: 'Files that you save, print or send are not locked.',
      },
    },
  },
  reauthentication: {
    message: 'To check that it is you, we first send a code to {{email}}.',
    sendCode: 'Email me a code',
  },
  viewPhrase: {
    title: 'Recovery phrase',
    facts: {
      opens: {
        title: 'It opens your data on another phone',
        message: 'Without it, nobody can recover your data. Not even we can.',
      },
      sharing: {
        title: 'Sharing it shares everything',
        message:
          'Anyone who has it and can open your email can read and change every profile and chat.',
      },
      neverAsked: {
        title: 'We never ask for it',
        message: 'Type it only into this app, never into an email, a chat or a website.',
      },
    },
    warning: 'Check that nobody else can see your screen.',
  },
  devices: {
    title: 'Signed-in phones',
    thisPhone: 'This phone',
    otherPhones: 'Other phones',
    unnamed: 'Phone',
    signedIn: 'Signed in: {{time}}',
    lastActive: 'Last active: {{time}}',
    emptyTitle: 'No other phones',
    emptyMessage: 'Only this phone is signed in to your account.',
    hint: 'Lost a phone, or do not know one of these? Tap it to sign it out, and change your email password.',
    signOutNamed: 'Sign out {{name}}',
    confirmTitle: 'Sign out {{name}}?',
    confirmMessage:
      'It stops syncing now. The next time it goes online, it erases its data and reminders, including changes that it has not synced.',
    confirm: 'Sign out that phone',
    signedOut: '{{name}} is signed out',
  },
  dataExport: {
    title: 'Export data',
    message: 'The file is made on this phone, for all of your profiles. You choose where it goes.',
    typeLabel: 'What to export',
    types: {
      everything: {
        title: 'Everything (JSON)',
        message: 'Health data, chats, posts and feedback. A backup that you can import again.',
        fileName: 'alongside-{{date}}',
      },
      entries: {
        title: 'Tracker entries (CSV)',
        message: 'Every entry and its note, for a spreadsheet.',
        fileName: 'alongside-entries-{{date}}',
      },
      doses: {
        title: 'Doses (CSV)',
        message: 'Taken, skipped and missed doses, for a spreadsheet.',
        fileName: 'alongside-doses-{{date}}',
      },
    },
    warning: 'The file is not locked. Anyone who has it can read it.',
    withoutServerContent:
      'Without a connection to Alongside, the file has all of your health data and chats, but not your posts and feedback.',
    submit: 'Export',
    progress: 'Making your file',
  },
  csv: {
    columns: {
      profile: 'Profile',
      date: 'Date',
      time: 'Time',
      tracker: 'Tracker',
      value: 'Value',
      unit: 'Unit',
      note: 'Note',
      scheduledTime: 'Scheduled time',
      medicine: 'Medicine',
      status: 'Status',
      amount: 'Amount',
      recordedDate: 'Recorded date',
      recordedTime: 'Recorded time',
      givenBy: 'Given by',
      markedBy: 'Marked by',
      vomited: 'Vomited',
    },
    scaleUnit: 'out of 10',
    doseStates: { taken: 'Taken', skipped: 'Skipped', missed: 'Missed' },
  },
  dataImport: {
    title: 'Import data',
    facts: {
      file: {
        title: 'Choose an Alongside export',
        message: 'The “Everything” file, which ends in .json. It can be from another account.',
      },
      summary: {
        title: 'You decide where it goes',
        message: 'First you see what the file holds, and choose a profile for each person.',
      },
      safe: {
        title: 'Nothing is overwritten',
        message:
          'Only missing health data is added, so importing twice does no harm. Chats and posts are not imported.',
      },
    },
    chooseFile: 'Choose a file',
    summaryTitle: 'Check and import',
    exportedAt: 'Exported: {{time}}',
    summaryMessage: 'Choose where each person’s health data goes.',
    counts: {
      entries_one: '{{count}} entry',
      entries_other: '{{count, number}} entries',
      medicines_one: '{{count}} medicine',
      medicines_other: '{{count, number}} medicines',
      doses_one: '{{count}} dose',
      doses_other: '{{count, number}} doses',
      none: 'No entries or medicines',
    },
    targets: {
      existing: 'Add to {{name}}’s profile',
      new: 'Create a new profile',
      skip: 'Do not import',
    },
    change: 'Tap to change',
    targetTitle: 'Where should {{name}}’s data go?',
    duplicateTitle: '{{name}} already has {{medicine}}',
    duplicateMessage:
      'That schedule stays. The file’s {{medicine}} is added as ended: you get its history, but no second reminder.',
    otherNameWarning:
      'A medicine with a different name in the file may appear twice. Check {{name}}’s list afterwards.',
    addedAsEnded:
      'Added as ended, so that no dose is due twice: {{medicines}}. Check the list under Medications.',
    submit: 'Import',
    progress: 'Adding your data',
    doneTitle: 'Your data is here',
    nothingNewTitle: 'Nothing new to add',
    added_one: '{{count}} item was added.',
    added_other: '{{count, number}} items were added.',
    skipped_one: '{{count}} item was already here, or has been deleted here since.',
    skipped_other: '{{count, number}} items were already here, or have been deleted here since.',
    noItems: 'The profiles that you chose have no health data in this file.',
  },
  deleteAccount: {
    title: 'Delete account',
    facts: {
      health: {
        title: 'All profiles are erased',
        message: 'With their trackers, medicines and history, for everyone in your family.',
      },
      community: {
        title: 'You leave the community',
        message: 'Your posts, replies and chats go at once.',
      },
      phones: {
        title: 'Reminders stop',
        message: 'This phone erases its data now. Your other phones do when they next go online.',
      },
      server: {
        title: 'We keep nothing',
        message: 'Everything is erased from our servers within 30 days.',
      },
    },
    exportHint: 'You can keep a copy of your data.',
    exportFirst: 'Export it first',
    finalWarning: 'This deletes the account for your whole family. It cannot be undone.',
    confirm: 'Delete account for good',
    deleted: 'Your account has been deleted',
  },
};

/** By AppError code. */
export const settingsErrors = {
  reauthentication_required: 'That code is too old now. Please ask for a new one.',
  key_missing: 'This account is being reset, and has no recovery phrase yet.',
  no_mail_app: 'No email app is set up on this phone.',
  import_too_large: 'This file is over 100 MB, which is too large to import. Nothing was changed.',
  import_empty: 'This file is empty. It may not have finished downloading. Nothing was changed.',
  import_not_text:
    'This is not an Alongside export, or another app has saved it in a different encoding. Choose the original .json file.',
  import_wrong_file:
    'This is not an Alongside export. Choose the “Everything” file, which ends in .json. A CSV file cannot be imported.',
  import_cut_off:
    'This export is cut off or has been edited. Download or copy it again. Nothing was changed.',
  import_damaged: 'Some of the data in this export is damaged, so nothing was imported.',
  import_newer_version: 'A newer version of Alongside made this export. Update the app first.',
  import_no_profiles: 'This export has no profiles in it.',
};
