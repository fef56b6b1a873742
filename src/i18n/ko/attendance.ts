import type * as en from '../en/attendance';

export const attendance: typeof en.attendance = {
  title: '참석 여부',
  answers: { going: '참석', maybe: '미정', not_going: '불참', unanswered: '미응답' },
  gameMoved: '경기 시간이 바뀌었어요. 다시 답해 주세요.',
  noGoalie: '참석한다고 답한 골리가 아직 없어요.',
};
