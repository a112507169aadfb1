import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from 'react';
import { useMessages } from '../../i18n';
import { Button } from '../Button';
import { Row } from '../layout';
import { Text } from '../Text';
import { space } from '../theme';
import { Sheet } from './Sheet';

interface Question {
  title: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() =>
  Promise.reject(new Error('useConfirm needs a ConfirmProvider')),
);

/** Asks a yes-or-no question. Close any sheet first: iOS shows one modal at a time. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const t = useMessages('common');
  const [asked, setAsked] = useState<Question & { resolve: (agreed: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => {
        setAsked({ ...question, resolve });
      }),
    [],
  );
  const answer = (agreed: boolean) => (): void => {
    setAsked(undefined);
    asked?.resolve(agreed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Sheet visible title={asked.title} testID="confirm-dialog" onClose={answer(false)}>
          {asked.message !== undefined && <Text tone="muted">{asked.message}</Text>}
          <Row align="stretch" style={{ marginTop: space.sm }}>
            <Button
              grow
              variant="secondary"
              label={asked.cancelLabel ?? t.cancel}
              testID="confirm-cancel"
              onPress={answer(false)}
            />
            <Button
              grow
              variant={asked.destructive ? 'danger' : 'primary'}
              label={asked.confirmLabel ?? t.confirm}
              testID="confirm-accept"
              onPress={answer(true)}
            />
          </Row>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
