import type * as en from '../en/home';

export const home: typeof en.home = {
  nextGame: '다음 경기',
  today: '오늘',
  daysLeft_one: 'D-{{count}}',
  daysLeft_other: 'D-{{count}}',
  goingCount: '참석 {{count}}명',
  goalieCount_one: '골리 {{count}}명',
  goalieCount_other: '골리 {{count}}명',
  recentResults: '최근 결과',
  browseLeagues: '리그 둘러보기',
  pendingRequest: '가입 승인을 기다리고 있어요',
  noGame: {
    title: '예정된 경기가 없어요',
    message: '우리 팀 경기가 등록되면 알림으로 알려드릴게요.',
    teamPage: '선수단, 게시판, 팀원 초대',
  },
  noTeam: {
    title: '함께 뛸 팀을 찾아보세요',
    message: '팀에 가입하면 다음 경기와 공지,\n내 기록을 여기에서 볼 수 있어요.',
    find: '팀 찾기',
    create: '팀 만들기',
  },
};
