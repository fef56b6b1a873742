import type * as en from '../en/account';

export const account: typeof en.account = {
  email: '이메일',
  password: '비밀번호',
  login: { tagline: '동호인 아이스하키의 일정, 결과, 기록을 한곳에서.', submit: '로그인' },
};
