import { WATCHLIST_SYMBOLS } from '@seohak/contract';

export const watchlist = {
  add: '종목 추가',
  emptyTitle: '첫 종목을 추가해 보세요',
  emptyMessage: '가격과 오늘의 흐름을 한눈에 볼 수 있어요.',
  search: '종목 검색',
  popular: '많이 찾는 종목',
  inviteTitle: '관심종목부터 담아 볼까요?',
  openWatchlist: '관심종목 보기',
  full: `관심종목은 ${WATCHLIST_SYMBOLS}개까지 담을 수 있어요.`,
  remove: (name: string): string => `${name} 삭제`,
  removed: (name: string): string => `${name} 종목을 뺐어요`,
  undo: '되돌리기',
  move: (name: string): string => `${name} 순서 바꾸기`,
  moves: { top: '맨 위로', up: '한 칸 위로', down: '한 칸 아래로', bottom: '맨 아래로' },
  pending: '동기화 대기 중',
  unreadable: '기기에 저장된 관심종목을 읽지 못했어요.',
};
