import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../../i18n';
import type { OutgoingFile } from '../../../platform/file-types';
import { deliverFile } from '../../../platform/files';
import { Button, toast } from '../../../ui';
import { nextFrame } from '../next-frame';

interface ExportButtonProps {
  label: string;
  disabled?: boolean;
  testID: string;
  write: () => Promise<OutgoingFile> | OutgoingFile;
}

/** Writes a file, then shares it on a phone or downloads it in a browser. */
export function ExportButton({ write, ...button }: ExportButtonProps): ReactElement {
  const t = useMessages('exporting');
  const [isBusy, setBusy] = useState(false);

  async function run(): Promise<void> {
    setBusy(true);
    try {
      await nextFrame();
      await deliverFile(await write());
    } catch {
      toast.error(t.failed);
    }
    setBusy(false);
  }

  return (
    <Button
      {...button}
      variant="secondary"
      icon={Download}
      busy={isBusy}
      onPress={() => void run()}
    />
  );
}
