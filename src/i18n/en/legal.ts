// A change to these texts needs a new CONSENT_VERSION in domain/account/consent.ts.
export const legal = {
  version: 'In effect from {{version}}',
  terms: {
    title: 'Terms of service',
    summary:
      'These terms are between you and the league organization that runs Bingpan. In short: keep records honest, respect other players, and trade with care.',
    sections: [
      {
        heading: 'What Bingpan offers',
        paragraphs: [
          'Bingpan is a free app for amateur ice hockey leagues. It offers schedules, results, standings, player records, team administration, boards and a used equipment market.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You must be 14 or older. Use the name that your league knows you by and an email address of your own, and keep your password to yourself.',
        ],
      },
      {
        heading: 'Game records',
        paragraphs: [
          'Team staff submit game sheets, and league operators review and publish them. Only published results count toward standings and player records.',
          'Enter what happened on the ice. Operators may return a sheet or correct a result. If a record is wrong, send an inquiry.',
        ],
      },
      {
        heading: 'Posts and comments',
        paragraphs: [
          'What you write and upload stays yours. You allow us to store it and show it to the readers of the board where you posted it.',
          'Abuse, harassment, spam, fraud, obscene or illegal content, and other people’s private information or work are not allowed. You can report a post or comment and block its author. Operators may remove content and suspend its author from writing.',
        ],
      },
      {
        heading: 'The market',
        paragraphs: [
          'A trade is between the seller and the buyer. Bingpan handles no payment or delivery and does not inspect or guarantee any item. Check protective equipment yourself before you use it.',
        ],
      },
      {
        heading: 'Leaving',
        paragraphs: [
          'You can delete your account in Settings. A head coach whose team has other members hands over the role first, and the last operator appoints another first.',
          'Published results and the text of your posts and comments stay, shown as a deleted user’s.',
        ],
      },
      {
        heading: 'Availability and contact',
        paragraphs: [
          'The service may pause for maintenance or a fault. Changes to these terms are announced on the global board before they take effect.',
          'The law of the Republic of Korea applies. To reach the operators, open Settings and choose Inquiries.',
        ],
      },
    ],
  },
  privacy: {
    title: 'Privacy notice',
    summary:
      'The league organization that runs Bingpan stores what it needs to run the league. The app has no advertising or analytics, and your data is not sold.',
    sections: [
      {
        heading: 'What we store, and why',
        paragraphs: [
          'To run your account: your name, email, password (as a hash), language, the time and version of your consent, your confirmation that you are 14 or older, and any operator role or suspension. Without these you cannot have an account.',
          'For your profile, if you choose: a photo, position, shooting hand, jersey number, height and weight.',
          'To run the league: your teams and roles, join requests, attendance answers, the game sheets that you submit, and your game records.',
          'For boards and support: your posts, photos, comments, likes, reports, blocked users and inquiries.',
          'For alerts and against abuse: your alerts and alert settings, your phone’s push token and platform, and hourly counts of actions such as uploads. Sign-in and server logs also record IP addresses.',
        ],
      },
      {
        heading: 'Who sees it in the app',
        paragraphs: [
          'Everyone who is logged in: your name, photo, position, shooting hand, jersey number, teams and roles, published records, your entries in a game’s history, and your posts, comments and likes on the global board and the market.',
          'Your team: your attendance answers and the team board, which operators can also read. Only the team’s staff see a join request.',
          'Both teams’ staff and operators: game sheets and their photos.',
          'Operators: your email and the rest of your account record, including whom you have blocked, and your inquiries and reports.',
          'Only the seller and the buyer: a private comment in the market.',
          'Only you: your height, weight, alerts and alert settings.',
        ],
      },
      {
        heading: 'Where it is kept',
        paragraphs: [
          'Google LLC processes the data for us through Firebase. Firebase Authentication keeps your email, password hash and signup name in the United States and sends password reset mail. Everything else is kept in Cloud Firestore and processed by servers in Seoul.',
          'Push alerts pass through Apple’s or Google’s push service, which receives the push token and the text of the alert.',
          'Photos are resized on your phone before upload, which removes their location data.',
        ],
      },
      {
        heading: 'On your phone',
        paragraphs: [
          'The app saves your sign-in, your language, the photos that you have viewed, and up to 30 days of lists for offline reading. Logging out clears the sign-in and the lists. Unsent game sheets stay until you send or discard them, or delete your account.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'We keep your data until you delete your account. That removes your account, profile, height and weight, your own photos, memberships, attendance answers, likes, reports, alerts, push tokens and inquiries at once.',
          'Published records and the text of your posts and comments stay without your name or photo. Team logos and photos of paper game sheets, which may show handwritten names, stay with the team and the game.',
          'Google removes its own logs and backups later, on its own schedule.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'You can view and correct your profile, turn off each push alert and delete your account in Settings. To ask for a copy of your data or to stop its processing, open Settings and choose Inquiries.',
          'You can also contact the Personal Information Infringement Report Center at 118 or privacy.kisa.or.kr.',
        ],
      },
    ],
  },
};
