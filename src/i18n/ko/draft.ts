import type * as en from '../en/draft';

export const draft: typeof en.draft = {
  start: '기록지 올리기 / 기록 입력',
  edit: '이어서 작성',
  view: '작성한 내용 보기',
  statuses: {
    editing: '작성 중인 기록지',
    queued: '기록지 전송 대기 중',
    uploading: '기록지를 보내고 있어요',
    refused: '기록지가 접수되지 않았어요',
  },
  savedOnDevice: '휴대폰에 저장했어요. 아직 제출 전이에요.',
  closed: '이제 제출할 수 없어요. 삭제하기 전까지 휴대폰에 보관해요.',
  waitingForConnection: '인터넷에 연결되면 자동으로 보낼게요.',
  retrying: '보내지 못했어요. 잠시 후 다시 보낼게요.',
  uploadProgress: '사진 {{photoCount}}장 중 {{uploadedCount}}장을 올렸어요.',
  sent: '기록지를 제출했어요.',
  tasks: {
    unreported: '기록지를 제출해 주세요',
    returned: '반려된 기록지를 고쳐 주세요',
    opponent: '{{date}} {{teamName}}전',
    matchup: '{{date}} {{homeTeamName}} vs {{awayTeamName}}',
  },
  discard: {
    open: '삭제',
    title: '작성 중인 기록지를 삭제할까요?',
    message: '여기에 담은 사진, 출전 명단, 골, 페널티가 휴대폰에서 사라져요.',
    confirm: '작성한 내용 삭제',
    success: '작성 중인 기록지를 삭제했어요.',
  },
  unreadable: {
    title: '저장된 기록지를 열 수 없어요',
    message: '휴대폰에는 그대로 있어요. 앱을 업데이트해서 열거나, 삭제하고 새로 작성해 주세요.',
  },
  unsaved: {
    title: '방금 바꾼 내용을 저장하지 못했어요',
    message: '저장 공간을 비운 뒤 여기를 눌러 주세요.',
  },
};
