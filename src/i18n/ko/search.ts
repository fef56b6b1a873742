import type * as en from '../en/search';

export const search: typeof en.search = {
  placeholder: '팀·선수 이름 또는 초성',
  teams: '팀',
  players: '선수',
  noTeam: '소속 팀 없음',
  resultCount_one: '{{count}}건',
  resultCount_other: '{{count}}건',
  prompt: {
    title: '팀과 선수를 찾아보세요',
    message: '이름 일부만 입력해도 돼요. ㄱㅁㅅ처럼 초성으로도 찾을 수 있어요.',
  },
  noResults: { title: '검색 결과가 없어요', message: '철자를 확인하거나 더 짧게 입력해 보세요.' },
};
