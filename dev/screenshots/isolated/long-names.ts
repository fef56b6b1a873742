export const LONG_NAMES = {
  koreanPlayer: '황보남궁하늘별님구름햇님보다사랑스러우리',
  englishPlayer: 'Alexander Montgomery-Whitfield',
  koreanTeam: { name: '고양 어울림누리 블랙이글즈 시니어 아이스하키 클럽', shortName: '블랙이글즈' },
  englishTeam: { name: 'Gyeonggi Northern Thunderbirds', shortName: 'GNTBD' },
  season: {
    leagueName: '수도권 직장인 및 동호인 아이스하키 연합회장배 윈터 챔피언십 리그',
    name: '회장배 겨울 정규 시즌 및 승강 결정 대회',
    divisionName: 'Over-forty recreational division',
  },
  rink: '인천 선학국제빙상경기장 지하 1층 보조 링크 (북문 주차장 이용)',
  postTitle:
    '다음 주 토요일 새벽 고양 어울림누리 빙상장 합동 훈련과 훈련 뒤 아침 식사 장소, 주차 등록 방법 안내',
};
