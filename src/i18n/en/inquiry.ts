export const inquiry = {
  categories: { feedback: 'Feedback', bug: 'Bug', feature: 'Feature' },
  statuses: { open: 'Open', answered: 'Answered' },
  replyNotice: 'You will get an alert when a league operator replies.',
  list: {
    title: 'Inquiries',
    emptyTitle: 'No inquiries yet',
    emptyMessage: 'Send feedback, report a bug or suggest a feature. A league operator will reply.',
  },
  form: {
    title: 'New inquiry',
    category: 'Category',
    body: 'Message',
    placeholders: {
      feedback: 'What works well for you, and what does not?',
      bug: 'Which screen were you on, what did you do, and what happened?',
      feature: 'What would you like to do, and when would you use it?',
    },
    privacy: 'Only you and operators see this',
    submit: 'Send inquiry',
    sent: 'Your inquiry was sent.',
  },
  thread: { title: 'Inquiry', operator: 'League operator', waitingTitle: 'Waiting for a reply' },
  reply: {
    label: 'Reply',
    placeholder: 'Write your reply',
    hint: 'The sender gets an alert. A reply cannot be changed once sent.',
    submit: 'Send reply',
    sent: 'Your reply was sent.',
  },
  inbox: {
    title: 'Inquiry inbox',
    empty: {
      open: { title: 'Nothing to answer', message: 'New inquiries appear here, oldest first.' },
      answered: { title: 'No replies yet', message: 'An inquiry moves here once it is answered.' },
    },
  },
};
