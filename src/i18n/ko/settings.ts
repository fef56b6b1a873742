import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: '설정',
  sections: { preferences: '앱 설정', support: '도움말과 약관', account: '계정' },
  language: {
    title: '언어',
    message: '푸시 알림도 이 언어로 보내드려요.',
    options: { device: '휴대폰 설정과 같게', ko: '한국어', en: 'English' },
  },
  alerts: '알림 설정',
  blockedUsers: '차단한 사용자',
  inquiries: '문의하기',
  version: '버전 {{version}}',
  signOutMessage:
    '푸시 알림이 멈추고 이 휴대폰에 저장된 목록이 지워져요. 보내지 않은 기록지는 다음 로그인까지 남아 있어요.',
  deletion: {
    title: '계정 삭제',
    removed: {
      title: '완전히 삭제돼요',
      items: [
        '로그인 정보, 프로필, 키와 몸무게, 사진',
        '팀 소속, 참석 응답, 좋아요',
        '알림, 문의, 신고, 보내지 않은 기록지',
      ],
    },
    kept: {
      title: '‘탈퇴한 사용자’로 남아요',
      items: ['확정된 경기 결과와 기록, 제출한 기록지', '글과 댓글의 내용 (장터 글은 판매완료로 바뀌어요)'],
    },
    archivedTeam: '{{teamName}}에는 다른 팀원이 없어서 팀도 함께 보관 처리돼요.',
    handover: {
      title: '먼저 감독을 넘겨 주세요',
      message: '팀에는 항상 감독이 있어야 해요. 다른 팀원에게 감독을 넘긴 뒤에 계정을 삭제할 수 있어요.',
      action: '새 감독 정하기',
    },
    confirmTitle: '계정을 삭제할까요?',
    confirmMessage: '되돌릴 수 없어요. 다시 가입해도 지금까지의 기록은 이어지지 않아요.',
    confirm: '완전히 삭제',
    done: '계정을 삭제했어요.',
  },
  operators: {
    title: '리그 운영자',
    description: '리그 운영자는 리그와 게시판을 관리하고, 경기 결과를 확정하고, 문의에 답해요.',
    footnote: '변경은 바로 적용돼요. 마지막 운영자는 해제할 수 없어요.',
    you: '나',
    add: '운영자 추가',
    grantMessage: '추가할 사용자가 가입할 때 쓴 이메일을 입력해 주세요. 나와 같은 권한을 갖게 돼요.',
    grant: '권한 주기',
    granted: '운영자를 추가했어요.',
    revokeLabel: '{{name}} 권한 해제',
    revokeTitle: '운영자 권한을 해제할까요?',
    revokeMessage: '{{email}} 계정은 바로 운영자 기능을 쓸 수 없게 돼요. 계정과 팀 소속은 그대로예요.',
    revokeOwnMessage: '바로 운영자 기능을 쓸 수 없게 돼요. 권한은 다른 운영자만 다시 줄 수 있어요.',
    revoke: '권한 해제',
    revoked: '운영자 권한을 해제했어요.',
  },
};
