import type * as en from '../en/inquiry';

export const inquiry: typeof en.inquiry = {
  categories: { feedback: '의견', bug: '오류 신고', feature: '기능 제안' },
  statuses: { open: '답변 대기', answered: '답변 완료' },
  replyNotice: '답변이 오면 알림으로 알려드려요.',
  list: {
    title: '내 문의',
    emptyTitle: '아직 보낸 문의가 없어요',
    emptyMessage: '의견이나 오류, 원하는 기능을 알려 주세요.\n리그 운영자가 답변드려요.',
  },
  form: {
    title: '문의하기',
    category: '종류',
    body: '내용',
    placeholders: {
      feedback: '좋았던 점이나 불편한 점을 적어 주세요.',
      bug: '어느 화면에서 무엇을 했을 때 어떤 문제가 생겼나요?',
      feature: '어떤 기능이 언제 필요한지 알려 주세요.',
    },
    privacy: '나와 리그 운영자만 볼 수 있어요',
    submit: '문의 보내기',
    sent: '문의를 보냈어요.',
  },
  thread: { title: '문의', operator: '리그 운영자', waitingTitle: '답변을 기다리고 있어요' },
  reply: {
    label: '답변',
    placeholder: '답변을 적어 주세요',
    hint: '문의한 분에게 알림이 가요. 보낸 답변은 고칠 수 없어요.',
    submit: '답변 보내기',
    sent: '답변을 보냈어요.',
  },
  inbox: {
    title: '문의함',
    empty: {
      open: { title: '답변할 문의가 없어요', message: '새 문의가 오면 오래된 순서로 보여드려요.' },
      answered: { title: '아직 답변한 문의가 없어요', message: '답변을 보낸 문의는 여기에 모여요.' },
    },
  },
};
