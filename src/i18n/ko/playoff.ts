import type * as en from '../en/playoff';

export const playoff: typeof en.playoff = {
  regularSeason: '정규 시즌',
  champion: '우승',
  seed: '{{seed}}번 시드',
  bye: '부전승',
  undecided: '미정',
  openBracket: '플레이오프 대진표 보기',
  openRegularSeason: '정규 시즌 순위 보기',
  rounds: { quarterfinal: '준준결승', semifinal: '준결승', final: '결승' },
  start: {
    title: '플레이오프 시작',
    bannerMessage: '현재 순위로 대진표를 만들어요.',
    teamCount: '진출 팀 수',
    seeds: '시드',
    seedsCaption: '현재 순위 기준',
    standing: '{{rank}}위 · 승점 {{points}}',
    notSeeded: '탈락',
    moveUp: '{{name}} 위로 올리기',
    sharedRankHint: '공동 순위인 팀은 화살표로 순서를 정할 수 있어요.',
    games: '경기 일정',
    gameNumber: '{{number}}경기',
    gameWinner: '{{number}}경기 승자',
    confirmTitle: '{{teamCount}}팀으로 플레이오프를 시작할까요?',
    confirmMessage:
      '시작한 뒤에는 정규 시즌 결과가 더 나와도 진출 팀과 시드를 바꿀 수 없어요. 경기 시간과 링크장은 나중에도 바꿀 수 있어요.',
    confirm: '시작하기',
    startedTitle: '플레이오프가 시작됐어요',
    startedMessage: '결과가 확정되면 이긴 팀이 바로 다음 라운드에 올라가요.',
    tooFewTeamsTitle: '참가 팀이 부족해요',
    tooFewTeamsMessage: '플레이오프를 열려면 시즌에 {{limit}}팀 이상 있어야 해요.',
  },
};
