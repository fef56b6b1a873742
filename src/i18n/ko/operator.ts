import type * as en from '../en/operator';

export const operator: typeof en.operator = {
  queues: { sheets: '기록지', inquiries: '문의', reports: '신고' },
  console: { title: '운영자 콘솔' },
};
