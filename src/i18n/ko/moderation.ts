import type * as en from '../en/moderation';

export const moderation: typeof en.moderation = {
  reports: {
    title: '신고 관리',
    tab: '접수된 신고',
    kinds: { post: '글', comment: '댓글' },
    reporter: '{{name}}님의 신고',
    alreadyDeleted: '신고된 내용이 이미 삭제됐어요.',
    remove: '삭제하기',
    dismiss: '문제없음',
    alsoSuspend: '{{name}}님의 글쓰기도 정지',
    alsoSuspendHint: '해제할 때까지 글과 댓글을 쓸 수 없어요.',
    deleteAndSuspend: '삭제하고 정지',
    resolved: {
      removed: '신고된 내용을 삭제했어요.',
      removedAndSuspended: '신고된 내용을 삭제하고 글쓰기를 정지했어요.',
      dismissed: '신고를 닫았어요.',
    },
    emptyTitle: '확인할 신고가 없어요',
    emptyMessage: '신고된 글과 댓글이 오래된 순서로 여기에 모여요.',
  },
  suspension: {
    tab: '정지된 사용자',
    suspend: '글쓰기 정지',
    badge: '정지됨',
    confirmTitle: '{{name}}님의 글쓰기를 정지할까요?',
    confirmMessage:
      '정지를 해제할 때까지 글과 댓글을 쓰거나 고칠 수 없어요. 팀 활동과 경기 기록은 그대로예요.',
    suspended: '글쓰기를 정지했어요.',
    since: '{{date}} 정지',
    restore: '정지 해제',
    restored: '정지를 해제했어요.',
    emptyTitle: '정지된 사용자가 없어요',
    emptyMessage: '글쓰기를 정지한 사용자가 여기에 보여요.',
  },
  blocked: {
    title: '차단한 사용자',
    description: '차단한 사용자의 글과 댓글은 보이지 않아요. 상대방에게는 알리지 않아요.',
    emptyTitle: '차단한 사용자가 없어요',
    emptyMessage: '글이나 댓글의 메뉴에서 사용자를 차단할 수 있어요.',
  },
};
