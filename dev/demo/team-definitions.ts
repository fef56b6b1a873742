import type { Position } from '@domain/account/types';

import { DEMO_IDS } from './demo-league';

export type TeamDefinition = {
  id: string;
  name: string;
  shortName: string;
  /** The usual number of goals in a game. */
  strength: number;
  headCoachName: string;
  /** Jerseys by player name, best scorer first. */
  roster: Record<Position, Record<string, number>>;
};

const { teams } = DEMO_IDS;

export const TEAM_DEFINITIONS: TeamDefinition[] = [
  {
    id: teams.iceOwls,
    name: '아이스 아울스',
    shortName: 'OWL',
    strength: 4,
    headCoachName: '박성호',
    roster: {
      F: { 김도윤: 17, 이준서: 22, 최민재: 9, 강서준: 11, 임시우: 13, 송유찬: 19, 조은호: 71, 남궁현: 88 },
      D: { 정하람: 4, 윤태오: 7, 배건우: 27, 신재이: 44 },
      G: { 문지호: 31, 황도현: 35 },
    },
  },
  {
    id: teams.blizzard,
    name: '목동 블리자드',
    shortName: 'BLZ',
    strength: 5,
    headCoachName: '차동훈',
    roster: {
      F: { 한지우: 91, 오세진: 8, 김민수: 10, 류하준: 14, 노경민: 21, 양수빈: 26, 구본재: 77 },
      D: { 홍태경: 2, 진우람: 5, 안재윤: 24, 변상욱: 55 },
      G: { 심규원: 30, 추성민: 1 },
    },
  },
  {
    id: teams.tigers,
    name: '안양 타이거스',
    shortName: 'TGR',
    strength: 4,
    headCoachName: '유경수',
    roster: {
      F: { 서주원: 19, 박시현: 12, 이태겸: 16, 전우진: 23, 곽도훈: 28, 민채원: 63, 허준영: 81 },
      D: { 김민수: 3, 장현우: 6, 우정훈: 20, 표승재: 47 },
      G: { 나윤호: 29, 방지훈: 33 },
    },
  },
  {
    id: teams.wolves,
    name: '고양 울브스',
    shortName: 'WLF',
    strength: 3,
    headCoachName: '엄기태',
    roster: {
      F: { 권나윤: 87, 정이안: 7, 김태양: 15, 손영재: 18, 하승우: 25, 주민혁: 40, 여진호: 72 },
      D: { 이건율: 5, 고은찬: 8, 마동현: 52, 채수호: 58 },
      G: { 석지환: 39, 길예준: 41 },
    },
  },
  {
    id: teams.sharks,
    name: '인천 샤크스',
    shortName: 'SHK',
    strength: 3,
    headCoachName: '도재욱',
    roster: {
      F: { 백승민: 9, 최우빈: 11, 'Alex Morin': 27, 김로운: 34, 탁재원: 37, 원지안: 61, 공태식: 93 },
      D: { 박찬영: 2, 염동규: 4, 이소율: 43, 천명호: 65 },
      G: { 봉준혁: 32, 설민규: 50 },
    },
  },
  {
    id: teams.bears,
    name: '수원 베어스',
    shortName: 'BER',
    strength: 2,
    headCoachName: '함영철',
    roster: {
      F: { 조현성: 10, 윤재민: 13, 강다온: 20, 선우진: 29, 김보람: 46, 지상훈: 68, 편도영: 86 },
      D: { 이강산: 3, 남기범: 6, 명재훈: 22, 소병준: 74 },
      G: { 왕희찬: 1, 피승환: 38 },
    },
  },
  {
    id: teams.penguins,
    name: '분당 펭귄스',
    shortName: 'PEN',
    strength: 4,
    headCoachName: '금정호',
    roster: {
      F: { 장시온: 71, 김하늘: 14, 박도하: 17, 성유준: 23, 이로건: 59, 옥태윤: 81 },
      D: { 최강현: 8, 임주안: 28, 신동하: 58, 유세찬: 73 },
      G: { 정우석: 30, 계민호: 35 },
    },
  },
  {
    id: teams.foxes,
    name: '의정부 폭스',
    shortName: 'FOX',
    strength: 3,
    headCoachName: '라상민',
    roster: {
      F: { 문예성: 9, 김지율: 12, 황보건: 18, 이수혁: 21, 배진솔: 42, 전하민: 97 },
      D: { 오창민: 2, 서동욱: 5, 권혁준: 26, 한결: 44 },
      G: { 송재윤: 31, 인교성: 60 },
    },
  },
  {
    id: teams.eagles,
    name: '성북 블랙이글즈',
    shortName: 'EGL',
    strength: 4,
    headCoachName: '제갈윤',
    roster: {
      F: { 안시후: 88, 이찬희: 7, 김무진: 16, 노태현: 19, 홍서진: 24, 양준모: 53 },
      D: { 박기윤: 4, 조민겸: 27, 류승현: 33, 고현석: 77 },
      G: { 윤성후: 29, 맹주호: 40 },
    },
  },
  {
    id: teams.rockets,
    name: '구로 로켓츠',
    shortName: 'RKT',
    strength: 3,
    headCoachName: '사공민',
    roster: {
      F: { 손유건: 11, 최다인: 15, 김선재: 25, 허도경: 36, 정해솔: 49, 강윤슬: 92 },
      D: { 이범진: 3, 심재혁: 6, 백인호: 51, 곽정우: 64 },
      G: { 남태준: 1, 육성진: 34 },
    },
  },
];
