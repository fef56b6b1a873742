export const operator = {
  queues: { sheets: 'Sheets', inquiries: 'Inquiries', reports: 'Reports' },
  console: { title: 'Operator console' },
};
