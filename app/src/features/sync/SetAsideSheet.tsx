import type { SetAside } from '@seohak/sync';
import { useAtomValue } from 'jotai';
import { Fragment, type ReactElement, useState } from 'react';
import { MISSING, useMessages } from '../../i18n';
import { setAsideAtom, UserDataError, useUserDataActions } from '../../state/user-data';
import { Button, Divider, FigureRow, Notice, Row, Sheet, space, Stack, Text } from '../../ui';
import { useSetAsideWording } from './useSetAsideWording';

const SHOWN_AT_ONCE = 20;

/** Edits that the server refused or that lost a conflict, each to apply again or to discard. */
export function SetAsideSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useMessages('sync');
  const items = useAtomValue(setAsideAtom);
  return (
    <Sheet visible title={t.reviewTitle} onClose={onClose} testID="set-aside-sheet">
      {items.slice(0, SHOWN_AT_ONCE).map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <SetAsideItem item={item} />
        </Fragment>
      ))}
      {items.length > SHOWN_AT_ONCE && (
        <Text variant="caption" tone="muted" align="center">
          {t.more(String(items.length - SHOWN_AT_ONCE))}
        </Text>
      )}
      {items.length > 1 && <DiscardAll ids={items.map(({ id }) => id)} />}
    </Sheet>
  );
}

/** A toast would lie under the sheet, so a failure is shown in place. */
function useFailureInPlace(): [ReactElement | false, (work: Promise<void>) => void] {
  const t = useMessages('sync');
  const [failure, setFailure] = useState<string | null>(null);
  const attempt = (work: Promise<void>): void => {
    work.catch((error: unknown) => {
      const isFull = error instanceof UserDataError && error.code === 'watchlist_full';
      setFailure(isFull ? t.reasons.watchlist_full : t.storeFailed);
    });
  };
  return [failure !== null && <Notice tone="danger" message={failure} />, attempt];
}

function SetAsideItem({ item }: { item: SetAside }): ReactElement {
  const t = useMessages('sync');
  const { restoreSetAside, discardSetAside } = useUserDataActions();
  const { title, reason, fields } = useSetAsideWording(item);
  const [failure, attempt] = useFailureInPlace();
  return (
    <Stack gap={space.sm}>
      <Text variant="row" role="heading" aria-level={3}>
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {reason}
      </Text>
      {fields.map(({ label, value, now }) => (
        <FigureRow
          key={label}
          label={label}
          value={value ?? MISSING}
          hint={now === undefined ? undefined : t.currently(now)}
          strong={now !== undefined}
        />
      ))}
      {failure}
      <Row>
        <Button
          compact
          grow
          variant="secondary"
          label={t.discard}
          onPress={() => {
            attempt(discardSetAside([item.id]));
          }}
          testID="set-aside-discard"
        />
        <Button
          compact
          grow
          label={t.useThis}
          onPress={() => {
            attempt(restoreSetAside(item.id));
          }}
          testID="set-aside-restore"
        />
      </Row>
    </Stack>
  );
}

/** Asks in place: iOS shows no second modal beside the sheet's. */
function DiscardAll({ ids }: { ids: string[] }): ReactElement {
  const t = useMessages('sync');
  const { cancel } = useMessages('common');
  const { discardSetAside } = useUserDataActions();
  const [isAsking, setAsking] = useState(false);
  const [failure, attempt] = useFailureInPlace();
  if (!isAsking)
    return (
      <Button
        variant="plain"
        label={t.discardAll}
        onPress={() => {
          setAsking(true);
        }}
      />
    );
  return (
    <Stack gap={space.sm}>
      <Notice tone="warning" title={t.discardAllTitle} message={t.discardAllMessage} />
      {failure}
      <Row>
        <Button
          compact
          grow
          variant="secondary"
          label={cancel}
          onPress={() => {
            setAsking(false);
          }}
        />
        <Button
          compact
          grow
          variant="danger"
          label={t.discardAll}
          onPress={() => {
            attempt(discardSetAside(ids));
          }}
        />
      </Row>
    </Stack>
  );
}
