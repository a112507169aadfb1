import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { deliverFile, pickFile } from '../../platform/files';
import { entriesAtom } from '../../state/user-data';
import { renderScreen } from '../../testing';

// Node's Buffer would make the decoder take Expo's UTF-8-only TextDecoder for a full one. Phones have no Buffer.
const nodeBuffer = Buffer;
Object.assign(globalThis, { Buffer: undefined });
require('@exodus/bytes/encoding.js');
const { utils, write } = require('@e965/xlsx') as typeof import('@e965/xlsx');
Object.assign(globalThis, { Buffer: nodeBuffer });
const { ExportScreen, ImportScreen } = require('./screens') as typeof import('./screens');

jest.mock('../../platform/files', () => ({
  pickFile: jest.fn(),
  deliverFile: jest.fn(),
  useFileDrop: () => ({ isSupported: false, isOver: false }),
}));

const press = async (testID: string) => fireEventAsync.press(await screen.findByTestId(testID));
const entries = () => getDefaultStore().get(entriesAtom);

function offer(bytes: Uint8Array): void {
  jest
    .mocked(pickFile)
    .mockResolvedValue({ size: bytes.length, read: () => Promise.resolve(bytes) });
}

it('names what is wrong with a file, and tells phones to paste a PDF', async () => {
  await renderScreen(<ImportScreen />);
  offer(new TextEncoder().encode('%PDF-1.7'));
  await press('import-pick');
  await screen.findByText(/PDF의 글자를 모두 복사해 붙여넣어 주세요/);
  expect(entries()).toEqual([]);
});

it.each(['xlsx', 'biff8'] as const)(
  'reads the Korean of a workbook saved as %s',
  async (bookType) => {
    const rows = [
      ['date', 'type', 'symbol', 'quantity', 'price'],
      ['2025-03-04', '매수', '엔비디아', 3, 110.5],
    ];
    offer(
      new Uint8Array(write(utils.book_new(utils.aoa_to_sheet(rows)), { type: 'array', bookType })),
    );
    await renderScreen(<ImportScreen />);
    await press('import-pick');
    expect(await screen.findByTestId('preview-NVDA')).toHaveTextContent('3주');
  },
);

it('reads a CP949 file, asks for the opening cost, imports and exports', async () => {
  const { createMultibyteEncoder } = require('@exodus/bytes/multi-byte.js');
  offer(
    createMultibyteEncoder('euc-kr')(
      '거래일자,종목코드,적요명,종목명,통화,거래수량,거래단가/환율,수수료(외),유가금잔\n2024/12/05,NVDA,매도,엔비디아,USD,4,140,0,6\n',
    ),
  );
  await renderScreen(<ImportScreen />);
  await press('import-pick');
  await screen.findByText('엔비디아 10주는 얼마에 샀나요?');
  await press('import-next');
  await screen.findByText('달러 금액을 입력해 주세요.');
  await fireEventAsync.changeText(screen.getByTestId('answer-price'), '100');
  await press('import-next');
  expect(await screen.findByTestId('preview-NVDA')).toHaveTextContent('6주');
  await press('import-confirm');
  await screen.findByText('2건을 가져왔어요');
  expect(
    entries()
      .map(({ kind }) => kind)
      .sort(),
  ).toEqual(['opening', 'sell']);

  await screen.unmountAsync();
  await renderScreen(<ExportScreen />);
  expect(await screen.findByTestId('export-hometax')).toBeDisabled();
  await press('export-ledger');
  await waitFor(() => expect(deliverFile).toHaveBeenCalled());
  const [file] = jest.mocked(deliverFile).mock.calls[0]!;
  expect(new TextDecoder().decode(file.bytes)).toContain('2024-12-03,sell,NVDA,4,140');
});
