import type * as en from '../en/alert';

export const alert: typeof en.alert = {
  title: '알림',
  unread: '읽지 않음',
  unreadTitle: '읽지 않은 알림',
  unreadCount: '읽지 않은 알림 {{unreadCount}}개',
  allRead: '알림을 모두 읽었어요',
  markAllRead: '모두 읽음',
  view: '보기',
  empty: {
    title: '아직 알림이 없어요',
    message: '새 경기와 결과, 팀 소식을 여기에서 알려드려요.',
  },
  permission: {
    askTitle: '경기 소식을 놓치지 마세요',
    askMessage: '새 경기와 결과, 가입 소식을 바로 알려드려요.',
    allow: '알림 켜기',
    granted: '알림을 켰어요.',
    deniedTitle: '휴대폰 알림이 꺼져 있어요',
    deniedMessage: '지금은 앱 안에서만 볼 수 있어요. 휴대폰 설정에서 알림을 허용해 주세요.',
  },
  settings: {
    title: '알림 설정',
    message: '푸시를 꺼도 알림 목록에서는 볼 수 있어요.',
    groups: { games: '경기', team: '팀', community: '게시판과 문의' },
    types: {
      new_game: { title: '새 경기', description: '우리 팀 경기가 등록될 때' },
      game_changed: { title: '일정 변경', description: '경기가 옮겨지거나 취소될 때' },
      game_result: { title: '경기 결과', description: '결과가 나오거나 정정될 때' },
      join_request: { title: '가입 신청', description: '운영진: 선수가 가입을 신청할 때' },
      join_decision: { title: '가입 결과', description: '내 신청이 승인되거나 거절될 때' },
      role_change: { title: '역할 변경', description: '팀에서 내 역할이 바뀔 때' },
      sheet_returned: { title: '기록지 반려', description: '운영진: 기록지를 고쳐야 할 때' },
      sheet_submitted: { title: '기록지 제출', description: '리그 운영자: 검토할 기록지가 올 때' },
      new_comment: { title: '댓글', description: '내가 쓰거나 참여한 글에 댓글이 달릴 때' },
      inquiry_reply: { title: '문의 답변', description: '리그 운영자가 답변할 때' },
    },
  },
};
