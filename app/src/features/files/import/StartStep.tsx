import { FILE_LIMITS } from '@seohak/importers';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileDown from 'lucide-react-native/icons/file-down';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../../i18n';
import type { FileDrop } from '../../../platform/file-types';
import { pickFile } from '../../../platform/files';
import {
  Button,
  Card,
  makeStyles,
  Notice,
  radius,
  Screen,
  Sheet,
  space,
  Text,
  TextField,
  useTheme,
} from '../../../ui';
import { counted } from '../counted';
import { BrokerGuides } from './BrokerGuides';
import { RecentImports } from './RecentImports';
import type { Step } from './steps';
import type { ImportFlow } from './useImportFlow';

const MEGABYTE = 2 ** 20;
const LIMITS = {
  megabytes: FILE_LIMITS.bytes / MEGABYTE,
  unpackedMegabytes: FILE_LIMITS.unpackedBytes / MEGABYTE,
  rows: counted(FILE_LIMITS.records),
};

type StartStepProps = Extract<Step, { name: 'start' }> & {
  flow: ImportFlow;
  drop: FileDrop;
  pasted: string;
  onPastedChange: (text: string) => void;
};

export function StartStep({
  flow,
  fault,
  drop,
  pasted,
  onPastedChange,
}: StartStepProps): ReactElement {
  const t = useMessages('importing');
  const styles = useStyles();
  const { colors } = useTheme();
  const [isPasting, setPasting] = useState(false);

  function pick(): void {
    pickFile().then(
      (file) => file && flow.open(file),
      () => flow.show({ name: 'start', fault: 'unreadable' }),
    );
  }

  return (
    <Screen title={t.title} testID="import-start">
      {fault && (
        <Notice
          tone="danger"
          title={t.nothingChanged}
          message={t.faults(LIMITS)[fault]}
          testID="import-fault"
        />
      )}
      <Card style={[styles.target, drop.isOver && styles.over]}>
        <View style={styles.disc}>
          <FileDown size={26} color={colors.ink} />
        </View>
        <Text variant="heading" role="heading" aria-level={2} align="center">
          {drop.isOver ? t.dropHere : t.invitation}
        </Text>
        <Text tone="muted" align="center" style={styles.lead}>
          {t.staysOnDevice}
        </Text>
        <Button label={t.pickFile} testID="import-pick" onPress={pick} />
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label={t.paste}
          testID="import-paste"
          onPress={() => setPasting(true)}
        />
        <Text variant="caption" tone="muted" align="center">
          {drop.isSupported ? `${t.canDrop}\n${t.accepted(LIMITS.rows)}` : t.accepted(LIMITS.rows)}
        </Text>
      </Card>
      <RecentImports />
      <BrokerGuides />
      <Sheet visible={isPasting} title={t.paste} onClose={() => setPasting(false)}>
        <TextField
          multiline
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          label={t.pasteLabel}
          hint={t.pasteHint}
          value={pasted}
          onChangeText={onPastedChange}
          style={styles.pasted}
          testID="import-pasted"
        />
        <Button
          label={t.next}
          disabled={pasted.trim() === ''}
          testID="import-read-pasted"
          onPress={() => flow.open(pasted)}
        />
      </Sheet>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { paddingTop: space.xl, borderWidth: 2, borderStyle: 'dashed', borderColor: colors.card },
  over: { borderColor: colors.ink },
  disc: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  lead: { marginBottom: space.sm },
  pasted: { height: 140, paddingVertical: space.md, textAlignVertical: 'top' },
}));
