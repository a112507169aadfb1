import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { Card } from '../../../ui';
import { AccountPicker } from './AccountPicker';
import type { ReadJob } from './steps';

/** The account that the file goes into. Changing it plans the import again. */
export function TargetAccount({
  job,
  onChange,
}: {
  job: ReadJob;
  onChange: (job: ReadJob) => void;
}): ReactElement {
  const t = useMessages('importing').account;
  const { layout, activities } = job.statement;
  const namesAccounts = activities.some(({ account }) => account !== '');
  return (
    <Card>
      <AccountPicker
        label={t.target}
        hint={namesAccounts ? t.namedInFile : undefined}
        value={job.account}
        broker={layout.broker}
        testID="import-account"
        onChange={(account) => onChange({ ...job, account })}
      />
    </Card>
  );
}
