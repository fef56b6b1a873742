export const draft = {
  start: 'Upload sheet / Enter events',
  edit: 'Edit draft',
  view: 'View draft',
  statuses: {
    editing: 'Sheet draft',
    queued: 'Sheet queued',
    uploading: 'Uploading sheet',
    refused: 'Sheet not accepted',
  },
  savedOnDevice: 'Saved on this phone, not sent yet.',
  closed: 'It can no longer be submitted. It stays on this phone until you discard it.',
  waitingForConnection: 'It will be sent as soon as you are online.',
  retrying: 'Sending failed. It will be tried again shortly.',
  uploadProgress: 'Photos uploaded: {{uploadedCount}} of {{photoCount}}',
  sent: 'Sheet submitted for review.',
  tasks: {
    unreported: 'Submit the game sheet',
    returned: 'Fix the returned sheet',
    opponent: '{{date}} vs {{teamName}}',
    matchup: '{{date}} · {{homeTeamName}} vs {{awayTeamName}}',
  },
  discard: {
    open: 'Discard',
    title: 'Discard this draft?',
    message: 'The photos, lineup, goals and penalties in this draft will be deleted from this phone.',
    confirm: 'Discard draft',
    success: 'The draft is discarded.',
  },
  unreadable: {
    title: 'A saved draft cannot be opened',
    message: 'It is still on this phone. Update the app to open it, or discard it to start again.',
  },
  unsaved: {
    title: 'The latest changes are not saved',
    message: 'Free some storage, then tap here to save again.',
  },
};
