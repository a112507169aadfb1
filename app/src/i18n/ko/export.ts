import type { HometaxBlocker } from '@seohak/importers';

export const exporting = {
  title: '내보내기',
  failed: '파일을 만들지 못했어요. 다시 시도해 주세요.',
  ledger: {
    title: '거래내역 파일',
    about: '모든 거래를 엑셀에서 열리는 CSV로 저장해요. 다시 가져오면 같은 숫자가 나와요.',
    empty: '아직 내보낼 거래가 없어요.',
    button: 'CSV로 내보내기',
  },
  backup: {
    title: '전체 백업',
    about:
      '거래, 관심종목, 계좌, 세금 설정을 한 파일에 담아요. 로그인하지 않아도 되고, 가져오기에서 복원해요.',
    button: '백업 파일 만들기',
  },
  hometax: {
    title: '양도소득세 신고용 엑셀',
    about:
      '홈택스 ‘주식 양도소득 명세’와 열 순서가 같아요. 홈택스의 공식 서식에 행을 붙여넣고, 코드와 금액을 증권사 계산내역과 맞춰 보세요.',
    noSales: '매도 내역이 생기면 홈택스 서식에 붙여넣을 행을 만들어 드려요.',
    button: (lines: string): string => `엑셀로 내보내기 (${lines}행)`,
    loadRates: '기준환율 파일 불러오기',
    ratesHint:
      '‘날짜’와 ‘환율’ 두 열에 결제일의 매매기준율을 적은 엑셀·CSV 파일을 불러오거나, 거래마다 기준환율을 입력해 주세요.',
    estimated: '‘기존 보유’ 기록에서 나온 취득일과 취득가액은 추정치예요. 실제 값으로 고쳐 주세요.',
    assumedMethod: '계산 방식을 모르는 계좌는 선입선출로 계산했어요.',
    blockers: {
      oversold: '보유 수량보다 많이 판 거래가 있어요. 빠진 매수를 먼저 기록해 주세요.',
      missingRate: '기준환율이 없는 거래가 있어요.',
      sampleRate: '샘플 환율로 계산한 거래가 있어 신고에 쓸 수 없어요.',
      estimatedRate: '유럽중앙은행 환율로 추정한 거래가 있어 신고에 쓸 수 없어요.',
      provisionalRate: '결제일의 기준환율이 아직 없는 거래가 있어요.',
    } satisfies Record<HometaxBlocker, string>,
  },
};
